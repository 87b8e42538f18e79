import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getErrorMessage, hasErrorCode, useIsOffline } from '../../../api';
import {
  Button,
  FormScreen,
  FormTextField,
  UnsavedChangesGuard,
  useSuccessEffect,
} from '../../../components';
import { useServices } from '../../../services';
import { useRefreshAccount } from '../../../session';
import { spacing } from '../../../theme';
import {
  createPassInput,
  type PassFormValues,
  type PassInput,
} from '../form/pass-form-values';
import { usePassForm } from '../hooks/use-pass-form';
import type { GuestPass } from '../pass-state';
import { LimitFields } from './limit-fields';
import { PresetGrid } from './preset-grid';
import { RecentGuests } from './recent-guests';

interface PassFormProps {
  mode: 'create' | 'edit';
  initialValues: PassFormValues;
  saveMutation: UseMutationResult<GuestPass, Error, PassInput>;
  onSaved: (pass: GuestPass) => void;
}

export function PassForm({
  mode,
  initialValues,
  saveMutation,
  onSaved,
}: PassFormProps): ReactElement {
  const { t } = useTranslation(['passes', 'common']);
  const isOffline = useIsOffline();
  const { haptics } = useServices();
  const refreshAccount = useRefreshAccount();
  const { form, values, maxUseLimit, setLimits } = usePassForm(initialValues);
  const { errors, isDirty, isSubmitted } = form.formState;
  const { error: saveError, isPending, isSuccess } = saveMutation;

  // The limits can be scrolled out of view, and have no input that could take the focus.
  const hasLimitError =
    isSubmitted &&
    Boolean(errors.expiresAt ?? errors.maxUses ?? errors.schedule);
  const isRetryable = hasErrorCode(
    saveError,
    'timeout',
    'unreachable',
    'service_unavailable',
  );

  useSuccessEffect(saveMutation, (pass: GuestPass) => {
    haptics.play('success');
    onSaved(pass);
  });

  async function handleSaveError(error: Error): Promise<void> {
    haptics.play('error');
    if (hasErrorCode(error, 'validation_failed')) {
      // The community's limits changed while the form was open.
      await refreshAccount();
    }
  }

  function savePass(validValues: PassFormValues): void {
    Keyboard.dismiss();
    saveMutation.mutate(createPassInput(validValues), {
      onError: (error) => void handleSaveError(error),
    });
  }

  function getFooterError(): string | undefined {
    if (hasLimitError) {
      return t('form.checkLimits');
    }
    // While offline, the banner already explains the failure.
    return saveError && !isOffline ? getErrorMessage(saveError) : undefined;
  }

  return (
    <FormScreen
      title={t(`form.${mode}.title`)}
      offlineDetail={t('form.offlineDetail')}
      error={getFooterError()}
      footer={
        <Button
          label={isRetryable ? t('common:retry') : t(`form.${mode}.submit`)}
          isBusy={isPending || isSuccess}
          isDisabled={isOffline}
          onPress={() =>
            void form.handleSubmit(savePass, () => haptics.play('error'))()
          }
        />
      }
    >
      <View style={styles.guestFields}>
        <FormTextField
          control={form.control}
          name="guestName"
          label={t('form.guestName')}
          placeholder={t('form.guestNamePlaceholder')}
          autoFocus={initialValues.guestName === ''}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {mode === 'create' && (
          <RecentGuests
            typedName={values.guestName}
            onSelect={(guestName) => {
              form.setValue('guestName', guestName, {
                shouldDirty: true,
                shouldValidate: true,
              });
              Keyboard.dismiss();
            }}
          />
        )}
      </View>
      <PresetGrid values={values} onChange={setLimits} />
      <LimitFields
        values={values}
        errors={errors}
        maxUseLimit={maxUseLimit}
        canStartNow={mode === 'create'}
        onChange={setLimits}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        hint={t('form.noteHint')}
        multiline
      />
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isSuccess} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  guestFields: { gap: spacing.xs },
});
