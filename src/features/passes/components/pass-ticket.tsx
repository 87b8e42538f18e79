import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Pill, PressableScale, QrCode, Text } from '../../../components';
import { useMembership } from '../../../session';
import { createThemedStyles, radii, spacing, type Tone } from '../../../theme';
import {
  type GuestPass,
  isScannableState,
  type PassState,
} from '../pass-state';
import { TicketFacts } from './ticket-facts';
import { TicketNotice } from './ticket-notice';
import { TicketPerforation } from './ticket-perforation';

const MAX_CODE_SIZE = 236;

const stateTones: Record<PassState, Tone> = {
  active: 'success',
  upcoming: 'info',
  paused: 'warning',
  exhausted: 'neutral',
  expired: 'neutral',
  revoked: 'danger',
};

interface PassTicketProps {
  pass: GuestPass;
  state: PassState;
  onCodePress: () => void;
}

/** The ticket is also the shared image, so it omits the note and the host's details. */
export function PassTicket({
  pass,
  state,
  onCodePress,
}: PassTicketProps): ReactElement {
  const { t } = useTranslation('passes');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { community } = useMembership();
  const hasCode = isScannableState(state);

  return (
    <View style={styles.ticket}>
      <View style={[styles.header, hasCode && styles.tintedHeader]}>
        <View style={styles.titles}>
          <Text variant="label" color={hasCode ? 'accent' : 'textSecondary'}>
            {t('ticket.label', { communityName: community.name })}
          </Text>
          <Text role="heading" variant="heading">
            {pass.guestName}
          </Text>
        </View>
        <Pill label={t(`states.${state}`)} tone={stateTones[state]} />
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
      <TicketFacts pass={pass} state={state} />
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet - 1,
    borderTopRightRadius: radii.sheet - 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tintedHeader: { borderBottomWidth: 0, backgroundColor: colors.accentTint },
  titles: { flexShrink: 1, gap: 2 },
  code: { alignSelf: 'center', marginTop: spacing.md },
}));
