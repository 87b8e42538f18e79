import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type Schemas, useIsOffline } from '../../../api';
import { Banner, Button, Sheet, showToast, Text } from '../../../components';
import { useMembership } from '../../../session';
import {
  pickDirtyValues,
  RECORD_RESET_OPTIONS,
} from '../../community/record-form';
import { useUpdateResident } from '../hooks/use-resident-mutations';
import { editFormSchema } from '../schemas';
import { RoleField } from './role-field';
import { UnitField } from './unit-field';

interface EditResidentSheetProps {
  resident: Schemas['Resident'];
  onClose: () => void;
}

/** Open while it is mounted. */
export function EditResidentSheet({
  resident,
  onClose,
}: EditResidentSheetProps): ReactElement {
  const { t } = useTranslation(['residents', 'common']);
  const isOffline = useIsOffline();
  const isOwnMembership = useMembership().id === resident.id;
  const update = useUpdateResident(resident.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(editFormSchema),
    values: { unit: resident.unit, role: resident.role },
    resetOptions: RECORD_RESET_OPTIONS,
  });
  const { isDirty, dirtyFields } = formState;
  const { field: roleField } = useController({ control, name: 'role' });
  const isSelfDemotion = isOwnMembership && roleField.value === 'resident';

  function handleSaved(): void {
    onClose();
    showToast({ tone: 'success', title: t('edit.saved') });
  }

  function handleDismiss(): void {
    // The sheet stays open during the request, since it displays the error.
    if (update.isPending) {
      return;
    }
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  const saveChanges = handleSubmit((values) =>
    update.mutate(pickDirtyValues(values, dirtyFields), {
      onSuccess: handleSaved,
    }),
  );

  if (isConfirmingDiscard) {
    const keepEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Sheet
        isVisible
        title={t('common:unsavedChanges.title')}
        onClose={keepEditing}
      >
        <Text color="textSecondary">{t('common:unsavedChanges.message')}</Text>
        <Button
          label={t('common:unsavedChanges.discard')}
          variant="danger"
          onPress={onClose}
        />
        <Button
          label={t('common:unsavedChanges.keepEditing')}
          variant="secondary"
          onPress={keepEditing}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isVisible title={t('edit.title')} onClose={handleDismiss}>
      <UnitField control={control} name="unit" />
      <RoleField value={roleField.value} onChange={roleField.onChange} />
      {update.error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={getErrorMessage(update.error)}
        />
      )}
      {isSelfDemotion && !update.error && (
        <Banner icon="warning-outline" message={t('edit.selfDemotion')} />
      )}
      <Button
        label={t('common:save')}
        isBusy={update.isPending}
        isDisabled={isOffline || (!isDirty && !update.isPending)}
        onPress={() => void saveChanges()}
      />
      <Button
        label={t('common:cancel')}
        variant="secondary"
        isDisabled={update.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
