import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '../api';
import { EmptyState } from './empty-state';
import { ListSkeleton } from './skeleton';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('retry'), onPress: onRetry };

  return useIsOffline() ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('offlineTitle')}
      message={t('offlineMessage')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

/** The fields of a TanStack Query result that the kit reads. */
export interface QueryState {
  error: unknown;
  isError: boolean;
  isFetching: boolean;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactNode;
}

/** Stands in for content while `query` has no data: a skeleton, or the failure with Retry. */
export function QueryFallback({
  query,
  skeleton = <ListSkeleton />,
}: QueryFallbackProps): ReactNode {
  const hasFailed = query.isPaused || (query.isError && !query.isFetching);

  return hasFailed ? (
    <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  ) : (
    skeleton
  );
}
