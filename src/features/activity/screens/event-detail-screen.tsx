import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../../api';
import {
  EmptyState,
  ListSkeleton,
  QueryFallback,
  ScreenScrollView,
  Skeleton,
  SkeletonBlock,
  StackScreen,
} from '../../../components';
import { radii, spacing } from '../../../theme';
import { EventFacts } from '../components/event-facts';
import { EventPeople } from '../components/event-people';
import { EventSummary } from '../components/event-summary';
import { useEvent } from '../hooks/use-event';

function EventSkeleton(): ReactElement {
  return (
    <>
      <Skeleton style={styles.skeletonHeading}>
        <SkeletonBlock width={72} height={72} radius={radii.card} />
        <SkeletonBlock width={200} height={22} />
        <SkeletonBlock width={130} height={16} />
      </Skeleton>
      <ListSkeleton />
    </>
  );
}

function EventContent({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation('activity');
  const router = useRouter();
  const query = useEvent(eventId);

  if (hasErrorCode(query.error, 'not_found', 'validation_failed')) {
    return (
      <EmptyState
        icon="time-outline"
        tone="neutral"
        title={t('detail.notFound.title')}
        message={t('detail.notFound.message')}
        action={{
          label: t('detail.notFound.action'),
          onPress: () => router.dismissTo('/activity'),
        }}
      />
    );
  }
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<EventSkeleton />} />;
  }

  return (
    <>
      <EventSummary event={query.data} />
      <EventPeople event={query.data} />
      <EventFacts event={query.data} />
    </>
  );
}

export function EventDetailScreen(): ReactElement {
  const { t } = useTranslation('activity');
  const { eventId } = useLocalSearchParams<{ eventId: string }>();

  return (
    <StackScreen title={t('detail.title')}>
      <ScreenScrollView>
        <EventContent eventId={eventId} />
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  skeletonHeading: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
