import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type IconName, IconTile, Text } from '../../../components';
import { useCurrentUser, useMembership } from '../../../session';
import { spacing, type Tone } from '../../../theme';
import { formatDate, formatTime } from '../../../time';
import type { GuestPass, PassState } from '../pass-state';

type NoticeState = Exclude<PassState, 'active' | 'upcoming'>;

const stateTiles: Record<NoticeState, { icon: IconName; tone: Tone }> = {
  exhausted: { icon: 'checkmark-done-outline', tone: 'neutral' },
  expired: { icon: 'time-outline', tone: 'neutral' },
  paused: { icon: 'pause-outline', tone: 'warning' },
  revoked: { icon: 'ban-outline', tone: 'danger' },
};

interface TicketNoticeProps {
  pass: GuestPass;
  state: NoticeState;
}

/** Replaces the code of a pass that a scan would deny. */
export function TicketNotice({ pass, state }: TicketNoticeProps): ReactElement {
  const { t, i18n } = useTranslation('passes');
  const { community } = useMembership();
  const { id: userId } = useCurrentUser();

  function getMessage(): string {
    if (state !== 'revoked' || !pass.revokedAt) {
      return t(`notice.${state}.message`);
    }
    const time = i18n.t('time.dayAndTime', {
      day: formatDate(pass.revokedAt, community.timezone),
      time: formatTime(pass.revokedAt, community.timezone),
    });
    if (pass.revokedBy === userId) {
      return t('notice.revoked.byYou', { time });
    }
    return pass.revokedByName
      ? t('notice.revoked.byName', { name: pass.revokedByName, time })
      : t('notice.revoked.byUnknown', { time });
  }

  return (
    <View style={styles.notice}>
      <IconTile {...stateTiles[state]} size={64} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" align="center">
          {t(`notice.${state}.title`)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {getMessage()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  texts: { alignSelf: 'stretch', gap: 2 },
});
