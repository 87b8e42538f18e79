import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type Schemas, useIsOffline } from '../../../api';
import { Banner, Button } from '../../../components';
import { useMembership } from '../../../session';
import {
  pickDirtyValues,
  RECORD_RESET_OPTIONS,
} from '../../community/record-form';
import type { ResidentUpdate } from '../hooks/use-resident-mutations';
import { editFormSchema } from '../schemas';
import { RoleField } from './role-field';
import { UnitField } from './unit-field';

interface EditResidentFormProps {
  resident: Schemas['Resident'];
  update: ResidentUpdate;
  onSaved: () => void;
  onCancel: () => void;
}

export function EditResidentForm({
  resident,
  update,
  onSaved,
  onCancel,
}: EditResidentFormProps): ReactElement {
  const { t } = useTranslation(['residents', 'common']);
  const isOffline = useIsOffline();
  const isOwnMembership = useMembership().id === resident.id;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(editFormSchema),
    values: { unit: resident.unit, role: resident.role },
    resetOptions: RECORD_RESET_OPTIONS,
  });
  const { isDirty, dirtyFields } = formState;
  const { field: roleField } = useController({ control, name: 'role' });
  const isSelfDemotion = isOwnMembership && roleField.value === 'resident';

  const saveChanges = handleSubmit((values) =>
    update.mutate(pickDirtyValues(values, dirtyFields), { onSuccess: onSaved }),
  );

  return (
    <>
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
        onPress={onCancel}
      />
    </>
  );
}
