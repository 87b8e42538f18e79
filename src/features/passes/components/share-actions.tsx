import { useMutation } from '@tanstack/react-query';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, showToast } from '../../../components';
import { useServices } from '../../../services';
import { useMembership } from '../../../session';
import { spacing, useIsLargeText } from '../../../theme';
import { useTrackUsage } from '../../usage/use-track-usage';
import type { GuestPass } from '../pass-state';
import { formatShareMessage } from '../ticket-text';

interface ShareActionsProps {
  pass: GuestPass;
  /** The view that becomes the shared image. */
  ticketRef: RefObject<View | null>;
}

export function ShareActions({
  pass,
  ticketRef,
}: ShareActionsProps): ReactElement {
  const { t } = useTranslation('passes');
  const { sharing, clipboard, haptics } = useServices();
  const { community } = useMembership();
  const isLargeText = useIsLargeText();
  const trackUsage = useTrackUsage();

  const shareMutation = useMutation({
    mutationFn: async (content: 'imageAndLink' | 'image') => {
      if (!ticketRef.current) {
        throw new Error('ticketRef is not attached to a view');
      }
      const imageUri = await sharing.captureView(ticketRef.current);
      await (content === 'image'
        ? sharing.shareImage(imageUri)
        : sharing.shareImageWithMessage(
            imageUri,
            formatShareMessage(pass, community),
          ));
    },
    onSuccess: () => trackUsage('pass_shared'),
    onError: () =>
      showToast({
        tone: 'danger',
        title: t('share.failed'),
        message: t('share.failedMessage'),
      }),
  });

  const copyMutation = useMutation({
    mutationFn: () => clipboard.copyText(pass.shareUrl),
    onSuccess: () => {
      haptics.play('success');
      showToast({ tone: 'success', title: t('share.linkCopied') });
      trackUsage('pass_shared');
    },
    onError: () => showToast({ tone: 'danger', title: t('share.copyFailed') }),
  });

  const pendingContent = shareMutation.isPending
    ? shareMutation.variables
    : undefined;

  const copyLinkProps = {
    icon: 'link-outline',
    label: t('share.copyLink'),
    onPress: () => copyMutation.mutate(),
  } as const;
  const shareImageProps = {
    icon: 'image-outline',
    label: t('share.shareImage'),
    isBusy: pendingContent === 'image',
    isDisabled: pendingContent === 'imageAndLink',
    onPress: () => shareMutation.mutate('image'),
  } as const;

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <Button
        label={t('share.sharePass')}
        icon="share-outline"
        isBusy={pendingContent === 'imageAndLink'}
        isDisabled={pendingContent === 'image'}
        onPress={() => shareMutation.mutate('imageAndLink')}
        style={!isLargeText && styles.shareButton}
      />
      {isLargeText ? (
        <>
          <Button variant="secondary" {...copyLinkProps} />
          <Button variant="secondary" {...shareImageProps} />
        </>
      ) : (
        <>
          <IconButton variant="square" {...copyLinkProps} />
          <IconButton variant="square" {...shareImageProps} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  shareButton: { flex: 1 },
});
