import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './services';

/** The current time, renewed every `intervalMs` and on return from the background. */
export function useNow(intervalMs: number = 30_000): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
