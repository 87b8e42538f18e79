import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

export function useHideSplashScreen(): void {
  useEffect(() => {
    hideSplashScreen();
  }, []);
}
