import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, Pill, Text } from '../../../components';
import { useMembership } from '../../../session';
import { spacing, type Tone } from '../../../theme';
import { formatRelativeDateTime } from '../../../time';
import { describeEvent, describeReason } from '../event-text';
import { eventIcons, type GateEvent } from '../gate-event';
import { useStartOfToday } from '../hooks/use-start-of-today';

const resultTones: Record<GateEvent['result'], Tone> = {
  opened: 'success',
  denied: 'danger',
  failed: 'warning',
};

/** What happened and when, and why the gate stayed closed if it did. */
export function EventSummary({ event }: { event: GateEvent }): ReactElement {
  const { t } = useTranslation('activity');
  const { timezone } = useMembership().community;
  const today = useStartOfToday();
  const reason = describeReason(event);
  const tone = resultTones[event.result];

  return (
    <>
      <View style={styles.heading}>
        <IconTile {...eventIcons[event.type]} size={72} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" align="center">
            {describeEvent(event).title}
          </Text>
          <Text color="textSecondary" align="center">
            {formatRelativeDateTime(event.at, timezone, today)}
          </Text>
        </View>
        <Pill label={t(`detail.results.${event.result}`)} tone={tone} />
      </View>
      {reason && (
        <Card style={styles.reason}>
          <Text
            variant="bodyStrong"
            color={event.result === 'denied' ? 'danger' : 'warning'}
          >
            {reason.label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {reason.explanation}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { alignSelf: 'stretch', gap: spacing.xs },
  reason: { gap: spacing.xs },
});
