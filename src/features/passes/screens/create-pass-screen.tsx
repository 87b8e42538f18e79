import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetServerNow, useMembership } from '../../../session';
import { PassFallback } from '../components/pass-fallback';
import { PassForm } from '../components/pass-form';
import {
  createCopyValues,
  createDefaultValues,
} from '../form/pass-form-values';
import { usePass } from '../hooks/use-pass';
import { useCreatePass } from '../hooks/use-pass-mutations';
import type { GuestPass } from '../pass-state';

function CreatePassForm({
  sourcePass,
}: {
  sourcePass?: GuestPass;
}): ReactElement {
  const router = useRouter();
  const { community } = useMembership();
  const getServerNow = useGetServerNow();
  const createMutation = useCreatePass();
  const [initialValues] = useState(() =>
    sourcePass
      ? createCopyValues(sourcePass, community, getServerNow())
      : createDefaultValues(community, getServerNow()),
  );

  return (
    <PassForm
      mode="create"
      initialValues={initialValues}
      saveMutation={createMutation}
      onSaved={(pass) => router.replace(`/passes/${pass.id}`)}
    />
  );
}

function CopyPassForm({
  sourcePassId,
}: {
  sourcePassId: string;
}): ReactElement {
  const { t } = useTranslation('passes');
  const query = usePass(sourcePassId);

  return query.data ? (
    <CreatePassForm sourcePass={query.data} />
  ) : (
    <PassFallback title={t('form.create.title')} query={query} />
  );
}

export function CreatePassScreen(): ReactElement {
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();

  return copyOf ? <CopyPassForm sourcePassId={copyOf} /> : <CreatePassForm />;
}
