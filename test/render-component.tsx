import { renderAsync } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import '../src/i18n';
import { ServicesProvider } from '../src/services';
import { createFakeServices } from './fake-services';

const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Renders one component with the providers that the UI kit needs, and no router. */
export async function renderComponent(element: ReactElement) {
  const services = createFakeServices({ fetch: jest.fn() });

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesProvider services={services}>
        <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </ServicesProvider>
    );
  }
  await renderAsync(element, { wrapper: Providers });
  return { services };
}
