import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ScreenScrollView,
  showToast,
  StackScreen,
} from '../../../components';
import { useMembership } from '../../../session';
import { PassFallback } from '../components/pass-fallback';
import { PassForm } from '../components/pass-form';
import { createEditValues } from '../form/pass-form-values';
import { usePass } from '../hooks/use-pass';
import { useUpdatePass } from '../hooks/use-pass-mutations';
import type { GuestPass } from '../pass-state';

function EditPassForm({ pass }: { pass: GuestPass }): ReactElement {
  const { t } = useTranslation('passes');
  const router = useRouter();
  const { community } = useMembership();
  const updateMutation = useUpdatePass(pass.id);
  // A scan during editing must not remove the typed text; saving then reports the conflict.
  const [openedPass] = useState(pass);

  function showPass(): void {
    showToast({
      tone: 'success',
      title: t('form.saved'),
      message: t('form.savedMessage'),
    });
    router.dismissTo(`/passes/${pass.id}`);
  }

  if (openedPass.isEditable) {
    return (
      <PassForm
        mode="edit"
        initialValues={createEditValues(openedPass, community)}
        saveMutation={updateMutation}
        onSaved={showPass}
      />
    );
  }

  return (
    <StackScreen title={t('form.edit.title')}>
      <ScreenScrollView>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('form.notEditable.title')}
          message={t('form.notEditable.message')}
          action={{
            label: t('form.notEditable.action'),
            onPress: () => router.replace(`/passes/new?copyOf=${pass.id}`),
          }}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

export function EditPassScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const { passId } = useLocalSearchParams<{ passId: string }>();
  const query = usePass(passId);

  return query.data ? (
    <EditPassForm pass={query.data} />
  ) : (
    <PassFallback title={t('form.edit.title')} query={query} />
  );
}
