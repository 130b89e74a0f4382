import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './use-services';

const TICK_INTERVAL_MILLISECONDS = 60_000;

/** The current epoch milliseconds, updated each minute and on return to the foreground. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = setInterval(updateNow, TICK_INTERVAL_MILLISECONDS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);
  return now;
}
