import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, ListRow, Text } from '../../../components';
import { useMembership, useServerNow } from '../../../session';
import { useIsLargeText } from '../../../theme';
import { formatDate, formatTime, getDayOffset } from '../../../time';
import { describeEvent } from '../event-text';
import { eventIcons, type GateEvent } from '../gate-event';

const DAY_CHECK_INTERVAL_MS = 60_000;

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
  const isLargeText = useIsLargeText();
  const { title, summary } = describeEvent(event);
  const hasDate =
    !isGroupedByDay && getDayOffset(event.at, timezone, now) !== 0;

  return (
    <ListRow
      leading={<IconTile {...eventIcons[event.type]} />}
      title={title}
      subtitle={`${summary} · ${event.gateName}`}
      trailing={
        <View style={{ alignItems: isLargeText ? 'flex-start' : 'flex-end' }}>
          {hasDate && (
            <Text variant="caption" color="textSecondary">
              {formatDate(event.at, timezone)}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {formatTime(event.at, timezone)}
          </Text>
        </View>
      }
      onPress={() => router.push(`/events/${event.id}`)}
    />
  );
}
