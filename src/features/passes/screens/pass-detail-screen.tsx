import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../../api';
import {
  Avatar,
  Button,
  FullScreenCode,
  ListGroup,
  ListRow,
  ScreenScrollView,
  StackScreen,
  TextButton,
} from '../../../components';
import { useMembership, useServerNow } from '../../../session';
import { createThemedStyles, spacing } from '../../../theme';
import { NotificationPromptCard } from '../../notifications/components/notification-prompt-card';
import { isPassUnavailable, PassFallback } from '../components/pass-fallback';
import { PassNote } from '../components/pass-note';
import {
  DeletePassButton,
  RevokePassButton,
} from '../components/pass-removal-buttons';
import { PassTicket } from '../components/pass-ticket';
import { ShareActions } from '../components/share-actions';
import { UsageHistory } from '../components/usage-history';
import { usePass } from '../hooks/use-pass';
import {
  getPassState,
  type GuestPass,
  isEndedState,
  isScannableState,
} from '../pass-state';
import { formatHost } from '../pass-text';

const CLOCK_INTERVAL_MS = 5_000;

function PassDetail({ pass }: { pass: GuestPass }): ReactElement {
  const { t } = useTranslation(['passes', 'common']);
  const styles = useStyles();
  const router = useRouter();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const membership = useMembership();
  const ticketRef = useRef<View>(null);
  const [isCodeFullScreen, setIsCodeFullScreen] = useState(false);

  const now = useServerNow(CLOCK_INTERVAL_MS);
  const state = getPassState(pass, now);
  const isEnded = isEndedState(state);
  const hasCode = isScannableState(state);
  const isOwnPass = pass.membershipId === membership.id;

  return (
    <StackScreen
      title={t('detail.title')}
      offlineDetail={hasCode ? t('detail.offlineDetail') : undefined}
      action={
        pass.isEditable &&
        !isEnded && (
          <TextButton
            label={t('common:edit')}
            isDisabled={isOffline}
            onPress={() => router.push(`/passes/${pass.id}/edit`)}
          />
        )
      }
    >
      <ScreenScrollView
        onRefresh={() =>
          queryClient.invalidateQueries({ queryKey: [pass.communityId] })
        }
      >
        <View ref={ticketRef} collapsable={false} style={styles.sharedImage}>
          <PassTicket
            pass={pass}
            now={now}
            onCodePress={() => setIsCodeFullScreen(true)}
          />
        </View>
        {hasCode && <ShareActions pass={pass} ticketRef={ticketRef} />}
        {isEnded && (
          <Button
            label={t('detail.inviteAgain')}
            icon="refresh"
            isDisabled={isOffline}
            onPress={() => router.push(`/passes/new?copyOf=${pass.id}`)}
          />
        )}
        {!isOwnPass && (
          <ListGroup>
            <ListRow
              title={formatHost(pass)}
              subtitle={t('detail.host')}
              leading={<Avatar name={pass.hostName ?? ''} />}
            />
          </ListGroup>
        )}
        {pass.note !== null && <PassNote note={pass.note} />}
        {isOwnPass && hasCode && pass.usedCount === 0 && (
          <NotificationPromptCard guestName={pass.guestName} />
        )}
        <UsageHistory passId={pass.id} isPassEnded={isEnded} />
        {isEnded ? (
          <DeletePassButton pass={pass} />
        ) : (
          <RevokePassButton pass={pass} />
        )}
      </ScreenScrollView>
      <FullScreenCode
        isVisible={isCodeFullScreen && hasCode}
        onClose={() => setIsCodeFullScreen(false)}
        value={pass.qrPayload}
        title={pass.guestName}
        subtitle={t('ticket.label', {
          communityName: membership.community.name,
        })}
      />
    </StackScreen>
  );
}

export function PassDetailScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const { passId } = useLocalSearchParams<{ passId: string }>();
  const query = usePass(passId);

  return query.data && !isPassUnavailable(query.error) ? (
    <PassDetail pass={query.data} />
  ) : (
    <PassFallback title={t('detail.title')} query={query} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Gives the image an opaque margin, which the negative margin removes from the layout.
  sharedImage: {
    margin: -spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.background,
  },
}));
