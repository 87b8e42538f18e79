import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, Meter, Text } from '../../../components';
import { useMembership, useServerNow } from '../../../session';
import { spacing, useIsLargeText } from '../../../theme';
import { preventDateTimeBreaks } from '../line-breaks';
import { getPassState, type GuestPass, isEndedState } from '../pass-state';
import { formatHost, formatPassSummary, isExpiringSoon } from '../pass-text';

const CLOCK_INTERVAL_MS = 15_000;

interface PassRowProps {
  pass: GuestPass;
  isHostShown?: boolean;
}

/** A list row that opens the pass. */
export function PassRow({
  pass,
  isHostShown = false,
}: PassRowProps): ReactElement {
  const { t } = useTranslation('passes');
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { community } = useMembership();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const { guestName, usedCount, maxUses } = pass;

  const isEnded = isEndedState(getPassState(pass, now));
  const summary = formatPassSummary(pass, community.timezone, now);
  const host = isHostShown ? formatHost(pass) : undefined;
  const spokenUses =
    maxUses === null
      ? t('row.unlimitedUsesLabel', { usedCount })
      : t('row.usesLabel', { usedCount, maxUses });

  return (
    <ListRow
      title={guestName}
      subtitle={preventDateTimeBreaks(summary)}
      subtitleColor={isExpiringSoon(pass, now) ? 'warning' : 'textSecondary'}
      footnote={host}
      leading={
        <Avatar name={guestName} tone={isEnded ? 'neutral' : undefined} />
      }
      trailing={
        <View style={isLargeText ? styles.inlineUses : styles.uses}>
          <Text
            variant="captionStrong"
            color={isEnded ? 'textSecondary' : 'text'}
            isTabular
          >
            {`${usedCount}/${maxUses ?? '∞'}`}
          </Text>
          {maxUses !== null && (
            <Meter
              fraction={usedCount / maxUses}
              color={isEnded ? 'inputBorder' : 'brand'}
              style={styles.meter}
            />
          )}
        </View>
      }
      accessibilityLabel={[guestName, summary, spokenUses, host]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/passes/${pass.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  uses: { alignItems: 'flex-end', gap: spacing.xs },
  inlineUses: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meter: { width: 44 },
});
