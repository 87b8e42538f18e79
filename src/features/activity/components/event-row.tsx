import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { IconTile, ListRow } from '../../../components';
import { useMembership } from '../../../session';
import { useIsLargeText, useIsNarrowWindow } from '../../../theme';
import { formatDate, formatTime } from '../../../time';
import { describeEventRow } from '../event-text';
import { eventIcons, type GateEvent } from '../gate-event';
import { useStartOfToday } from '../hooks/use-start-of-today';

interface EventRowProps {
  event: GateEvent;
  /** Shown with the time, in a list that has no day headings. */
  dateText?: string;
}

/** Memoized, since a list renders again for each page and each streamed event. */
export const EventRow = memo(function EventRow({
  event,
  dateText,
}: EventRowProps): ReactElement {
  const router = useRouter();
  const { timezone } = useMembership().community;
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  const hasTimeColumn = !isNarrowWindow && !isLargeText;

  const { title, subtitle } = describeEventRow(event);
  const timeText = formatTime(event.at, timezone);
  const timeParts = dateText ? [dateText, timeText] : [timeText];

  return (
    <ListRow
      leading={<IconTile {...eventIcons[event.type]} />}
      title={title}
      subtitle={subtitle}
      value={hasTimeColumn ? timeParts.join('\n') : undefined}
      footnote={hasTimeColumn ? undefined : timeParts.join(', ')}
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
});

/** An `EventRow` that also shows the date of an event before today. */
export function DatedEventRow({ event }: { event: GateEvent }): ReactElement {
  const { timezone } = useMembership().community;
  const startOfToday = useStartOfToday();
  const isToday = new Date(event.at) >= startOfToday;

  return (
    <EventRow
      event={event}
      dateText={isToday ? undefined : formatDate(event.at, timezone)}
    />
  );
}
