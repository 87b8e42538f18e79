import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  /** The sheet cannot be closed while the action runs. */
  isBusy?: boolean;
  /** Why the action failed. */
  error?: string;
  onConfirm: () => void;
  onClose: () => void;
  /** Further content between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  isBusy = false,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function closeUnlessBusy(): void {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={closeUnlessBusy}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error ? (
        <Banner tone="danger" icon="alert-circle" message={error} />
      ) : null}
      <Button
        label={confirmLabel}
        variant={variant}
        isBusy={isBusy}
        onPress={onConfirm}
        style={styles.confirmButton}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  confirmButton: { marginTop: spacing.sm },
});
