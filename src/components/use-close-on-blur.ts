import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';

/**
 * A `Modal` covers the whole navigator, so it would hide the screen that a
 * tapped notification or a link opens.
 */
export function useCloseOnBlur(isVisible: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);

  useEffect(
    () =>
      isVisible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [navigation, isVisible, onClose],
  );
}
