import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useGetServerNow } from '../../../session';

const POLL_INTERVAL_MS = 250;

/**
 * The number of whole `stepMs` periods since the epoch, in server time. The
 * caller renders once per step, and only while its screen is focused.
 */
export function useServerTimeStep(stepMs: number): number {
  const getServerNow = useGetServerNow();
  const getStep = useCallback(
    () => Math.floor(getServerNow().getTime() / stepMs),
    [getServerNow, stepMs],
  );
  const [step, setStep] = useState(getStep);

  useFocusEffect(
    useCallback(() => {
      setStep(getStep());
      const timer = setInterval(() => setStep(getStep()), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [getStep]),
  );

  return step;
}
