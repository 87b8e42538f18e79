import type { ReactElement, ReactNode } from 'react';
import {
  type FieldValues,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage, useIsOffline } from '../../../api';
import {
  Button,
  FormScreen,
  showToast,
  UnsavedChangesGuard,
} from '../../../components';
import { useServices } from '../../../services';
import { pickDirtyValues } from '../record-form';

interface SettingsFormProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** Receives the edited fields only. */
  update: {
    error: Error | null;
    isPending: boolean;
    mutate: (
      changes: Partial<NoInfer<Values>>,
      callbacks: { onSuccess: () => void },
    ) => void;
  };
  /** Disables the unsaved-changes guard, since the edits can no longer be saved. */
  isRecordDeleted?: boolean;
  children: ReactNode;
}

/** A screen that edits an existing record. Save appears with the first edit, and the screen stays open after it. */
export function SettingsForm<Values extends FieldValues>({
  title,
  form,
  update,
  isRecordDeleted = false,
  children,
}: SettingsFormProps<Values>): ReactElement {
  const { t } = useTranslation('community');
  const { haptics } = useServices();
  const isOffline = useIsOffline();
  const { isDirty, dirtyFields } = useFormState({ control: form.control });

  function saveChanges(values: Values): void {
    const submittedInput = pickDirtyValues(form.getValues(), dirtyFields);
    Keyboard.dismiss();
    update.mutate(pickDirtyValues(values, dirtyFields), {
      onSuccess: () => {
        // An edit made during the request stays in the form as unsaved.
        form.resetDefaultValues({
          ...(form.formState.defaultValues as Values),
          ...submittedInput,
        });
        haptics.play('success');
        showToast({ tone: 'success', title: t('saved') });
      },
    });
  }

  return (
    <FormScreen
      title={title}
      offlineDetail={t('offlineDetail')}
      error={
        isDirty && update.error ? getErrorMessage(update.error) : undefined
      }
      footer={
        isDirty ? (
          <Button
            label={t('save')}
            isBusy={update.isPending}
            isDisabled={isOffline}
            onPress={() =>
              void form.handleSubmit(saveChanges, () => haptics.play('error'))()
            }
          />
        ) : undefined
      }
    >
      {children}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isRecordDeleted} />
    </FormScreen>
  );
}
