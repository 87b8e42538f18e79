import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconTile, ListRow } from '../../../components';
import { useMembership, useServerNow } from '../../../session';
import { useIsLargeText } from '../../../theme';
import { formatDate, formatTime, getDayOffset } from '../../../time';
import { describeEvent } from '../event-text';
import { eventIcons, type GateEvent } from '../gate-event';

const DAY_CHECK_INTERVAL_MS = 60_000;
/** Below this window width, a time column leaves too little room for names. */
const MIN_TIME_COLUMN_WINDOW_WIDTH = 360;

interface EventRowProps {
  event: GateEvent;
  /** Omits the date, which the row otherwise shows unless it is today. */
  isGroupedByDay?: boolean;
}

export function EventRow({
  event,
  isGroupedByDay = false,
}: EventRowProps): ReactElement {
  const router = useRouter();
  const { timezone } = useMembership().community;
  const now = useServerNow(DAY_CHECK_INTERVAL_MS);
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const hasTimeColumn = width >= MIN_TIME_COLUMN_WINDOW_WIDTH && !isLargeText;

  const { title, summary } = describeEvent(event);
  const time = formatTime(event.at, timezone);
  const timeParts =
    isGroupedByDay || getDayOffset(event.at, timezone, now) === 0
      ? [time]
      : [formatDate(event.at, timezone), time];

  return (
    <ListRow
      leading={<IconTile {...eventIcons[event.type]} />}
      title={title}
      subtitle={`${summary} · ${event.gateName}`}
      value={hasTimeColumn ? timeParts.join('\n') : undefined}
      footnote={hasTimeColumn ? undefined : timeParts.join(', ')}
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
}
