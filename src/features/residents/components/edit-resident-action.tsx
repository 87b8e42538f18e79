import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type Schemas, useIsOffline } from '../../../api';
import {
  Banner,
  Button,
  FormTextField,
  Sheet,
  showToast,
  TextButton,
} from '../../../components';
import { useMembership } from '../../../session';
import { useUpdateResident } from '../hooks/use-resident-mutations';
import { editFormSchema } from '../schemas';
import { RoleField } from './role-field';

/** The header's Edit button and its sheet. */
export function EditResidentAction({
  resident,
}: {
  resident: Schemas['Resident'];
}): ReactElement {
  const { t } = useTranslation(['residents', 'common']);
  const isOffline = useIsOffline();
  const isOwnMembership = useMembership().id === resident.id;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const update = useUpdateResident(resident.id);
  const savedValues = { unit: resident.unit, role: resident.role };
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(editFormSchema),
    defaultValues: savedValues,
  });
  const { field: roleField } = useController({ control, name: 'role' });

  function openSheet(): void {
    reset(savedValues);
    update.reset();
    setIsSheetVisible(true);
  }

  const saveChanges = handleSubmit((values) =>
    update.mutate(values, {
      onSuccess: () => {
        setIsSheetVisible(false);
        showToast({ tone: 'success', title: t('edit.saved') });
      },
    }),
  );

  return (
    <>
      <TextButton
        label={t('common:edit')}
        isDisabled={isOffline}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('edit.title')}
        // The sheet stays open during the request, so that a failure is seen.
        onClose={() => setIsSheetVisible(update.isPending)}
      >
        <FormTextField
          control={control}
          name="unit"
          label={t('form.unit')}
          icon="home-outline"
          placeholder={t('form.unitPlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <RoleField value={roleField.value} onChange={roleField.onChange} />
        {update.error && (
          <Banner
            tone="danger"
            icon="alert-circle"
            message={getErrorMessage(update.error)}
          />
        )}
        {isOwnMembership && roleField.value === 'resident' && !update.error && (
          <Banner icon="warning-outline" message={t('edit.selfDemotion')} />
        )}
        <Button
          label={t('common:save')}
          isBusy={update.isPending}
          isDisabled={isOffline}
          onPress={() => void saveChanges()}
        />
      </Sheet>
    </>
  );
}
