import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { useMembership } from '../../../session';
import { spacing, useIsLargeText } from '../../../theme';
import {
  getPassState,
  type GuestPass,
  isPastExpiry,
  isScannableState,
} from '../pass-state';
import { formatSchedule } from '../schedule';
import { formatTicketDate, formatTicketTime } from '../ticket-text';

interface TicketFactProps {
  label: string;
  value: string;
  detail?: string;
}

function TicketFact({ label, value, detail }: TicketFactProps): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="captionStrong">{value}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}

function RemainingUsesFact({ pass }: { pass: GuestPass }): ReactElement {
  const { t } = useTranslation('passes');
  const { maxUses, usedCount } = pass;
  const value =
    maxUses === null
      ? t('unlimited')
      : t('ticket.countOfLimit', { count: maxUses - usedCount, maxUses });

  return <TicketFact label={t('ticket.usesLeft')} value={value} />;
}

function UsedCountFact({ pass }: { pass: GuestPass }): ReactElement {
  const { t } = useTranslation('passes');
  const { maxUses, usedCount } = pass;
  const value =
    maxUses === null
      ? t('ticket.timesUsed', { count: usedCount })
      : t('ticket.countOfLimit', { count: usedCount, maxUses });

  return <TicketFact label={t('ticket.used')} value={value} />;
}

interface TicketFactsProps {
  pass: GuestPass;
  now: Date;
}

export function TicketFacts({ pass, now }: TicketFactsProps): ReactElement {
  const { t } = useTranslation('passes');
  const { timezone } = useMembership().community;
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.facts}>
      <View style={isLargeText ? styles.column : styles.row}>
        <TicketFact
          label={t('ticket.starts')}
          value={formatTicketDate(pass.startsAt, timezone)}
          detail={formatTicketTime(pass.startsAt, timezone)}
        />
        <TicketFact
          label={t(
            isPastExpiry(pass, now) ? 'ticket.expired' : 'ticket.expires',
          )}
          value={formatTicketDate(pass.expiresAt, timezone)}
          detail={formatTicketTime(pass.expiresAt, timezone)}
        />
        {isScannableState(getPassState(pass, now)) ? (
          <RemainingUsesFact pass={pass} />
        ) : (
          <UsedCountFact pass={pass} />
        )}
      </View>
      {pass.schedule && (
        <TicketFact
          label={t('ticket.schedule')}
          value={formatSchedule(pass.schedule)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  column: { gap: spacing.md },
  fact: { gap: 2 },
});
