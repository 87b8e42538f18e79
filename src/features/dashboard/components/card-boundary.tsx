import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { useServices } from '../../../services';

function CardFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={t('cardFailed')}
      action={{ label: t('common:retry'), onPress: resetErrorBoundary }}
    />
  );
}

/** Confines a render error to one card, so that the other cards stay usable. */
export function CardBoundary({ children }: PropsWithChildren): ReactElement {
  const { reportError } = useServices();

  return (
    <ErrorBoundary
      FallbackComponent={CardFallback}
      onError={(error) => reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}
