import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { subscribeToForeground } from './subscribe-to-foreground';
import { useServices } from './use-services';

/** The current epoch milliseconds, updated each minute and on return to the foreground. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = setInterval(updateNow, millisecondsInMinute);
    const unsubscribe = subscribeToForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);
  return now;
}
