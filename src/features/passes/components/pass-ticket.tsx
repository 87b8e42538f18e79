import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Pill, PressableScale, QrCode, Text } from '../../../components';
import { useMembership } from '../../../session';
import { createThemedStyles, radii, spacing, type Tone } from '../../../theme';
import { type DisplayState, getDisplayState } from '../display-state';
import { getPassState, type GuestPass, isScannableState } from '../pass-state';
import { TicketFacts } from './ticket-facts';
import { TicketNotice } from './ticket-notice';
import { TicketPerforation } from './ticket-perforation';

const MAX_CODE_SIZE = 236;

const stateTones: Record<DisplayState, Tone> = {
  active: 'success',
  offHours: 'warning',
  upcoming: 'info',
  paused: 'warning',
  exhausted: 'neutral',
  expired: 'neutral',
  revoked: 'danger',
};

interface PassTicketProps {
  pass: GuestPass;
  now: Date;
  onCodePress: () => void;
}

/** The ticket is also the shared image, so it omits the note and the host's details. */
export function PassTicket({
  pass,
  now,
  onCodePress,
}: PassTicketProps): ReactElement {
  const { t } = useTranslation('passes');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { community } = useMembership();
  const state = getPassState(pass, now);
  const displayState = getDisplayState(pass, community.timezone, now);
  const hasCode = isScannableState(state);

  return (
    <View style={styles.ticket}>
      <View style={[styles.header, hasCode && styles.tintedHeader]}>
        <Text variant="label" color={hasCode ? 'accent' : 'textSecondary'}>
          {t('ticket.label', { communityName: community.name })}
        </Text>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading" style={styles.guestName}>
            {pass.guestName}
          </Text>
          <Pill
            label={t(`states.${displayState}`)}
            tone={stateTones[displayState]}
          />
        </View>
      </View>
      {hasCode ? (
        <PressableScale
          aria-label={t('ticket.showFullScreen')}
          onPress={onCodePress}
          style={styles.code}
        >
          <QrCode
            value={pass.qrPayload}
            size={Math.min(MAX_CODE_SIZE, width * 0.62)}
            label={t('ticket.codeLabel', { guestName: pass.guestName })}
          />
        </PressableScale>
      ) : (
        <TicketNotice pass={pass} state={state} />
      )}
      <TicketPerforation />
      <TicketFacts pass={pass} now={now} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ticket: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    gap: 2,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet - 1,
    borderTopRightRadius: radii.sheet - 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tintedHeader: { borderBottomWidth: 0, backgroundColor: colors.accentTint },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  guestName: { flexShrink: 1 },
  code: { alignSelf: 'center', marginTop: spacing.md },
}));
