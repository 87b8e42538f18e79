import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { Keyboard, Modal as NativeModal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastHost } from './toast';

interface ModalProps {
  isVisible: boolean;
  /** The accessibility label. */
  label: string;
  isTransparent?: boolean;
  /** Called for Android's back action, and when another screen gains focus. */
  onClose: () => void;
  children: ReactNode;
}

/** An edge-to-edge native modal that shows toasts above its content. */
export function Modal({
  isVisible,
  label,
  isTransparent = false,
  onClose,
  children,
}: ModalProps): ReactElement {
  const navigation = use(NavigationContext);
  const isMotionReduced = useReducedMotion();

  // A modal covers the navigator, so it would hide the screen that a push or link opens.
  useEffect(
    () =>
      isVisible ? navigation?.addListener('blur', () => onClose()) : undefined,
    [navigation, isVisible, onClose],
  );

  // A field that stays focused opens the keyboard again when the modal closes.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <NativeModal
      visible={isVisible}
      aria-label={label}
      transparent={isTransparent}
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
      {isVisible && <ToastHost />}
    </NativeModal>
  );
}
