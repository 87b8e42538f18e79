import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useSession } from './hooks';

/** A stable function that returns the server's time, also while offline. */
export function useGetServerNow(): () => Date {
  const { store } = useSession();
  return useCallback(
    () => new Date(Date.now() + store.getState().clockOffsetMs),
    [store],
  );
}

/** The server's time, updated every `intervalMs`. */
export function useServerNow(intervalMs: number): Date {
  const getServerNow = useGetServerNow();
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    // Timers do not run in the background.
    const unsubscribeFromFocus = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromFocus();
    };
  }, [getServerNow, intervalMs]);

  return now;
}
