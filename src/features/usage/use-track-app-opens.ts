import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useTrackUsage } from './use-track-usage';

/** Counts the launch and each return from the background. */
export function useTrackAppOpens(): void {
  const trackUsage = useTrackUsage();

  useEffect(() => {
    let wasInBackground = false;
    trackUsage('app_opened');
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        wasInBackground = true;
      } else if (state === 'active' && wasInBackground) {
        wasInBackground = false;
        trackUsage('app_opened');
      }
    });
    return () => subscription.remove();
  }, [trackUsage]);
}
