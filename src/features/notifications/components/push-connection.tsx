import { useDeviceRegistration } from '../hooks/use-device-registration';
import { useTapNavigation } from '../hooks/use-tap-navigation';

/** Registers this phone and handles taps. It must stay mounted when the community changes. */
export function PushConnection(): null {
  useDeviceRegistration();
  useTapNavigation();
  return null;
}
