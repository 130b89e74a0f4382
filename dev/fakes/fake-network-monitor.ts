import type { NetworkMonitor } from '@/services/network/network-monitor';
import { createChangeEmitter } from '@/services/storage/change-emitter';

export function createFakeNetworkMonitor(): NetworkMonitor & {
  setIsOnline: (isOnline: boolean) => void;
} {
  const { subscribe, emitChange } = createChangeEmitter();
  let isOnline = true;
  return {
    subscribe: (listener) => {
      listener(isOnline);
      return subscribe(() => listener(isOnline));
    },
    setIsOnline: (value) => {
      isOnline = value;
      emitChange();
    },
  };
}
