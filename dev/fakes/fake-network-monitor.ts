import { createChangeEmitter } from '@/services/change-emitter';
import type { NetworkMonitor } from '@/services/network/network-monitor';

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
