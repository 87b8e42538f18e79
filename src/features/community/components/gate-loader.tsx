import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import {
  EmptyState,
  ListSkeleton,
  QueryFallback,
  ScreenScrollView,
  StackScreen,
} from '../../../components';
import { useGates } from '../hooks/use-gates';
import type { ScreenHeader } from '../screen-header';

interface GateLoaderProps {
  gateId: string;
  /** The header while there is no gate to render. */
  header: ScreenHeader;
  children: (gate: Schemas['Gate']) => ReactElement;
}

/** Renders `children` with the polled gate, or else a loading, failed or not-found screen. */
export function GateLoader({
  gateId,
  header,
  children,
}: GateLoaderProps): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();
  const query = useGates();
  const gate = query.data?.find(({ id }) => id === gateId);

  if (gate) {
    return children(gate);
  }
  // A cached list may be older than the gate.
  const isNotFound =
    query.isSuccess && query.isFetchedAfterMount && !query.isPaused;

  return (
    <StackScreen {...header}>
      <ScreenScrollView>
        {isNotFound ? (
          <EmptyState
            icon="hardware-chip-outline"
            tone="neutral"
            title={t('gate.notFound.title')}
            message={t('gate.notFound.message')}
            action={{
              label: t('gate.notFound.action'),
              onPress: () => router.dismissTo('/settings'),
            }}
          />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<ListSkeleton rowCount={3} />}
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
