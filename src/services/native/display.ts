import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import type { DisplayService, Services } from '../services';

const FULL_BRIGHTNESS = 1;
const KEEP_AWAKE_TAG = 'full-screen-code';

export function createDisplay(
  reportError: Services['reportError'],
): DisplayService {
  let previousBrightness: number | null = null;
  let pendingChange = Promise.resolve();

  async function raiseBrightness(): Promise<void> {
    previousBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(FULL_BRIGHTNESS);
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }

  async function restoreBrightness(): Promise<void> {
    if (previousBrightness === null) {
      return;
    }
    // Android overrides the brightness per window; iOS changes it system-wide.
    if (Platform.OS === 'android') {
      await restoreSystemBrightnessAsync();
    } else {
      await setBrightnessAsync(previousBrightness);
    }
    previousBrightness = null;
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
  }

  // Changes run in order, so that full brightness is never saved as the previous value.
  function enqueueChange(change: () => Promise<void>): void {
    pendingChange = pendingChange.then(change).catch(reportError);
  }

  return {
    maximizeBrightness() {
      enqueueChange(raiseBrightness);
      const subscription = AppState.addEventListener('change', (state) =>
        enqueueChange(state === 'active' ? raiseBrightness : restoreBrightness),
      );
      return () => {
        subscription.remove();
        enqueueChange(restoreBrightness);
      };
    },
  };
}
