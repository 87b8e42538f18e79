import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '../src/i18n';

const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function Providers({ children }: PropsWithChildren) {
  return (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      {children}
    </SafeAreaInsetsContext>
  );
}

/** Renders one component with the providers that the UI kit needs, and no router. */
export function renderComponent(element: ReactElement) {
  return renderAsync(element, { wrapper: Providers });
}
