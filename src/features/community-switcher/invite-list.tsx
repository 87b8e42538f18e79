import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, hasErrorCode, useIsOffline } from '../../api';
import {
  Button,
  Card,
  FieldError,
  IconTile,
  Section,
  Text,
} from '../../components';
import type { Membership } from '../../session';
import { spacing, useIsLargeText } from '../../theme';
import { formatUnitAndRole } from './format-membership';
import { useRespondToInvite } from './use-respond-to-invite';

function InviteCard({ invite }: { invite: Membership }): ReactElement {
  const { t } = useTranslation('auth');
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const response = useRespondToInvite(invite);
  const communityName = invite.community.name;
  // The card of an expired invite already has this error's text.
  const isErrorRedundant =
    invite.isInviteExpired && hasErrorCode(response.error, 'invite_expired');
  const errorMessage =
    response.error && !isErrorRedundant
      ? getErrorMessage(response.error)
      : undefined;

  function renderButton(action: 'accept' | 'decline'): ReactElement {
    const isBusy = response.isPending && response.variables === action;
    const labelKey = invite.isInviteExpired ? 'dismiss' : action;
    return (
      <Button
        label={t(`switcher.${labelKey}`)}
        accessibilityLabel={t(`switcher.${labelKey}Label`, { communityName })}
        variant={action === 'accept' ? 'primary' : 'secondary'}
        size="compact"
        isBusy={isBusy}
        isDisabled={isOffline || (response.isPending && !isBusy)}
        onPress={() => response.mutate(action)}
        style={!isLargeText && styles.column}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile
          icon="mail-outline"
          tone={invite.isInviteExpired ? 'neutral' : 'info'}
        />
        <View style={styles.column}>
          <Text variant="bodyStrong">{communityName}</Text>
          <Text variant="caption" color="textSecondary">
            {formatUnitAndRole(invite)}
          </Text>
        </View>
      </View>
      <Text
        variant="caption"
        color={invite.isInviteExpired ? 'warning' : 'textSecondary'}
      >
        {t(
          invite.isInviteExpired
            ? 'switcher.inviteExpired'
            : 'switcher.inviteDisclosure',
        )}
      </Text>
      <FieldError message={errorMessage} />
      <View style={isLargeText ? styles.card : styles.row}>
        {renderButton('decline')}
        {!invite.isInviteExpired && renderButton('accept')}
      </View>
    </Card>
  );
}

export function InviteList({
  invites,
}: {
  invites: Membership[];
}): ReactElement | null {
  const { t } = useTranslation('auth');
  if (invites.length === 0) {
    return null;
  }
  return (
    <Section title={t('switcher.invites')}>
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
});
