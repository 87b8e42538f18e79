import { useRouter } from 'expo-router';

import { useHomePath } from '../session';

/** Goes back, or to the first screen when a link launched the app on this one. */
export function useNavigateBack(): () => void {
  const router = useRouter();
  const homePath = useHomePath();

  return () => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(homePath);
    }
  };
}
