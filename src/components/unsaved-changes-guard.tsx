import { useNavigation } from 'expo-router';
import {
  type NavigationAction,
  usePreventRemove,
} from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './confirm-sheet';
import { useDestination } from './destination-provider';

/**
 * Asks before any back action leaves the screen. A form that navigates
 * after saving must first render `hasUnsavedChanges` as false.
 */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancelDestination } = useDestination();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  function keepEditing(): void {
    setBlockedAction(null);
    cancelDestination();
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={discardChanges}
      onClose={keepEditing}
    />
  );
}
