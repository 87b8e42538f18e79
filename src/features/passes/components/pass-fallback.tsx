import type { UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '../../../api';
import {
  EmptyState,
  QueryFallback,
  ScreenScrollView,
  StackScreen,
} from '../../../components';
import type { GuestPass } from '../pass-state';
import { PassSkeleton } from './pass-skeleton';

/** True when the server refused the pass, which overrides a cached copy. A malformed id is a validation failure. */
export function isPassUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'forbidden', 'validation_failed');
}

interface PassFallbackProps {
  title: string;
  query: UseQueryResult<GuestPass>;
}

/** The screen while a pass is loading, failed to load or is unavailable. */
export function PassFallback({
  title,
  query,
}: PassFallbackProps): ReactElement {
  const { t } = useTranslation('passes');
  const router = useRouter();
  const isForbidden = hasErrorCode(query.error, 'forbidden');

  return (
    <StackScreen title={title}>
      <ScreenScrollView>
        {isPassUnavailable(query.error) ? (
          <EmptyState
            icon={isForbidden ? 'lock-closed-outline' : 'ticket-outline'}
            tone="neutral"
            title={
              isForbidden
                ? getErrorMessage(query.error)
                : t('detail.notFound.title')
            }
            message={
              isForbidden
                ? t('detail.forbiddenMessage')
                : t('detail.notFound.message')
            }
            action={{
              label: t('detail.notFound.action'),
              onPress: () => router.dismissTo('/passes'),
            }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<PassSkeleton />} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
