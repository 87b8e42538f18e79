import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenScrollView, TabScreen } from '../../../components';
import { useHideSplashScreen } from '../hooks/use-hide-splash-screen';

/** Replaces the navigator after a render error. Resetting mounts a new one. */
export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation('shell');
  useHideSplashScreen();

  return (
    <TabScreen>
      <ScreenScrollView>
        <EmptyState
          icon="construct-outline"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('goHome'), onPress: resetErrorBoundary }}
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
