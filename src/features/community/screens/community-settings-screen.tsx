import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  Section,
  showToast,
  SwitchRow,
  useSuccessEffect,
} from '../../../components';
import { useMembership, useRefreshAccount } from '../../../session';
import { CommunityFields } from '../components/community-fields';
import { DestructiveRow } from '../components/destructive-row';
import { PassExpiryRow } from '../components/pass-expiry-row';
import { SettingsForm } from '../components/settings-form';
import { StepperRow } from '../components/stepper-row';
import {
  useDeleteCommunity,
  useUpdateCommunity,
} from '../hooks/use-community-mutations';
import { RECORD_RESET_OPTIONS } from '../record-form';
import { communitySettingsFormSchema, PASS_USES_RANGE } from '../schemas';

export function CommunitySettingsScreen(): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();
  const refreshAccount = useRefreshAccount();
  const { community } = useMembership();
  const update = useUpdateCommunity();
  const deletion = useDeleteCommunity();
  const { name, timezone, defaultPassHours, maxPassUses, residentsSeeAll } =
    community;
  const form = useForm({
    resolver: zodResolver(communitySettingsFormSchema),
    values: {
      name,
      timezone,
      defaultPassHours,
      maxPassUses,
      residentsSeeAll,
    },
    resetOptions: RECORD_RESET_OPTIONS,
  });
  const { control } = form;

  // The cached account may predate another manager's change.
  useEffect(() => void refreshAccount(), [refreshAccount]);

  useSuccessEffect(deletion, () => {
    showToast({ tone: 'success', title: t('settings.delete.done') });
    router.dismissTo('/');
    void refreshAccount();
  });

  return (
    <SettingsForm
      title={t('settings.title')}
      form={form}
      update={update}
      isRecordDeleted={deletion.isSuccess}
    >
      <FormProvider {...form}>
        <CommunityFields />
      </FormProvider>
      <Section title={t('settings.passes')} footer={t('settings.passesHint')}>
        <ListGroup>
          <Controller
            control={control}
            name="defaultPassHours"
            render={({ field }) => (
              <PassExpiryRow hours={field.value} onChange={field.onChange} />
            )}
          />
          <StepperRow
            control={control}
            name="maxPassUses"
            title={t('settings.maxUses')}
            subtitle={t('settings.maxUsesHint')}
            range={PASS_USES_RANGE}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.privacy')}>
        <ListGroup>
          <Controller
            control={control}
            name="residentsSeeAll"
            render={({ field }) => (
              <SwitchRow
                title={t('settings.residentsSeeAll')}
                subtitle={t('settings.residentsSeeAllHint')}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        </ListGroup>
      </Section>
      <ListGroup>
        <DestructiveRow
          icon="trash-outline"
          label={t('settings.delete.label')}
          question={t('settings.delete.question', { name })}
          consequences={t('settings.delete.consequences')}
          mutation={deletion}
        />
      </ListGroup>
    </SettingsForm>
  );
}
