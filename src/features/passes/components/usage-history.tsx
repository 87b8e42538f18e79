import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Schemas, useIsOffline } from '../../../api';
import {
  Banner,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  ListSkeleton,
  Section,
} from '../../../components';
import { useMembership, useServerNow } from '../../../session';
import { formatDate, formatTime, getDayOffset } from '../../../time';
import { describeReason } from '../../activity/event-text';
import { useEventList } from '../../activity/hooks/use-event-list';

const INITIAL_ROW_COUNT = 5;
const ADDITIONAL_ROW_COUNT = 20;
const CLOCK_INTERVAL_MS = 60_000;

function UsageRow({
  event,
  now,
}: {
  event: Schemas['GateEvent'];
  now: Date;
}): ReactElement {
  const { t } = useTranslation('passes');
  const router = useRouter();
  const { timezone } = useMembership().community;
  const hasEntered = event.result === 'opened';
  const isToday = getDayOffset(event.at, timezone, now) === 0;
  const time = formatTime(event.at, timezone);

  return (
    <ListRow
      leading={
        hasEntered ? (
          <IconTile icon="checkmark" tone="success" />
        ) : (
          <IconTile icon="close" tone="danger" />
        )
      }
      title={hasEntered ? t('history.entered') : t('history.declined')}
      subtitle={[describeReason(event)?.label, event.gateName]
        .filter(Boolean)
        .join(' · ')}
      value={isToday ? time : `${formatDate(event.at, timezone)}\n${time}`}
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
}

function EmptyHistory({
  reason,
}: {
  reason: 'unused' | 'neverUsed' | 'offline';
}): ReactElement {
  const { t } = useTranslation('passes');

  return (
    <ListGroup>
      <ListRow
        leading={
          <IconTile
            icon={
              reason === 'offline' ? 'cloud-offline-outline' : 'scan-outline'
            }
          />
        }
        title={t(`history.${reason}.title`)}
        subtitle={t(`history.${reason}.message`)}
      />
    </ListGroup>
  );
}

interface UsageHistoryProps {
  passId: string;
  isPassEnded: boolean;
}

/** The scans of one pass, newest first. The event stream keeps them current. */
export function UsageHistory({
  passId,
  isPassEnded,
}: UsageHistoryProps): ReactElement {
  const { t } = useTranslation(['passes', 'common']);
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const isOffline = useIsOffline();
  const query = useEventList({ passId });
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const events = query.data;

  function showMoreRows(loadedCount: number): void {
    const nextRowCount = rowCount + ADDITIONAL_ROW_COUNT;
    setRowCount(nextRowCount);
    if (nextRowCount > loadedCount && query.hasNextPage) {
      void query.fetchNextPage();
    }
  }

  function renderContent(): ReactElement {
    if (events?.length) {
      return (
        <>
          <ListGroup>
            {events.slice(0, rowCount).map((event) => (
              <UsageRow key={event.id} event={event} now={now} />
            ))}
          </ListGroup>
          {(events.length > rowCount || query.hasNextPage) && (
            <Button
              variant="plain"
              size="compact"
              label={t('history.showMore')}
              isBusy={query.isFetchingNextPage}
              onPress={() => showMoreRows(events.length)}
            />
          )}
        </>
      );
    }
    if (events) {
      return <EmptyHistory reason={isPassEnded ? 'neverUsed' : 'unused'} />;
    }
    if (isOffline) {
      return <EmptyHistory reason="offline" />;
    }
    return query.isError ? (
      <Banner
        message={t('history.loadFailed')}
        action={{
          label: t('common:retry'),
          onPress: () => void query.refetch(),
        }}
      />
    ) : (
      <ListSkeleton rowCount={1} />
    );
  }

  return <Section title={t('history.title')}>{renderContent()}</Section>;
}
