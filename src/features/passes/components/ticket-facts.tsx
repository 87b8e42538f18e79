import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { useMembership } from '../../../session';
import { spacing } from '../../../theme';
import {
  type GuestPass,
  isScannableState,
  type PassState,
} from '../pass-state';
import { formatTicketDate, formatTicketTime } from '../pass-text';
import { formatSchedule } from '../schedule';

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
  state: PassState;
}

export function TicketFacts({ pass, state }: TicketFactsProps): ReactElement {
  const { t } = useTranslation('passes');
  const { timezone } = useMembership().community;

  return (
    <View style={styles.facts}>
      <View style={styles.row}>
        <TicketFact
          label={t('ticket.starts')}
          value={formatTicketDate(pass.startsAt, timezone)}
          detail={formatTicketTime(pass.startsAt, timezone)}
        />
        <TicketFact
          label={t(state === 'expired' ? 'ticket.expired' : 'ticket.expires')}
          value={formatTicketDate(pass.expiresAt, timezone)}
          detail={formatTicketTime(pass.expiresAt, timezone)}
        />
        {isScannableState(state) ? (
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
  fact: { gap: 2 },
});
