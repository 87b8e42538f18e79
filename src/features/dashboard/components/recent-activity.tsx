import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '../../../api';
import {
  IconTile,
  ListGroup,
  ListRow,
  ListSkeleton,
  Section,
  TextButton,
} from '../../../components';
import { DatedEventRow } from '../../activity/components/event-row';
import { useEventList } from '../../activity/hooks/use-event-list';

const RECENT_EVENT_COUNT = 5;

export function RecentActivity(): ReactElement {
  const { t } = useTranslation('dashboard');
  const router = useRouter();

  return (
    <Section
      title={t('recent.title')}
      action={{
        label: t('recent.seeAll'),
        onPress: () => router.navigate('/activity'),
      }}
    >
      <RecentEvents />
    </Section>
  );
}

function RecentEvents(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const isOffline = useIsOffline();
  const { data: events, isLoading, error, refetch } = useEventList();

  if (isLoading) {
    return <ListSkeleton rowCount={3} />;
  }

  return (
    <ListGroup>
      {events?.slice(0, RECENT_EVENT_COUNT).map((event) => (
        <DatedEventRow key={event.id} event={event} />
      ))}
      {events?.length === 0 && (
        <ListRow
          leading={<IconTile icon="time-outline" />}
          title={t('recent.emptyTitle')}
          subtitle={t('recent.emptyMessage')}
        />
      )}
      {!events && isOffline && (
        <ListRow
          leading={<IconTile icon="cloud-offline-outline" tone="warning" />}
          title={t('common:offlineTitle')}
          subtitle={t('common:offlineMessage')}
        />
      )}
      {!events && !isOffline && (
        <ListRow
          leading={<IconTile icon="alert-circle-outline" tone="danger" />}
          title={t('recent.loadFailed')}
          subtitle={getErrorMessage(error)}
          trailing={
            <TextButton
              label={t('common:retry')}
              size="compact"
              onPress={() => void refetch()}
            />
          }
        />
      )}
    </ListGroup>
  );
}
