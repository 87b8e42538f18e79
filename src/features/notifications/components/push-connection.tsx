import { useDeviceRegistration } from '../hooks/use-device-registration';
import { useTapNavigation } from '../hooks/use-tap-navigation';

/** Registers this phone's device token and handles notification taps. */
export function PushConnection(): null {
  useDeviceRegistration();
  useTapNavigation();
  return null;
}
