import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import {
  Banner,
  type Consequence,
  ConsequenceList,
  showToast,
} from '../../../components';
import { useMembership } from '../../../session';
import { formatResidentUnit, getDisplayName } from '../format-resident';
import {
  useChangeSuspension,
  useRemoveResident,
} from '../hooks/use-resident-mutations';
import { ConfirmedAction } from './confirmed-action';

interface MemberActionProps {
  resident: Schemas['ResidentDetail'];
}

function OwnMembershipWarning({
  resident,
}: MemberActionProps): ReactElement | null {
  const { t } = useTranslation('residents');
  const isOwnMembership = useMembership().id === resident.id;

  return isOwnMembership ? (
    <Banner icon="warning-outline" message={t('selfWarning')} />
  ) : null;
}

export function SuspendAction({ resident }: MemberActionProps): ReactElement {
  const { t } = useTranslation('residents');
  const name = getDisplayName(resident);

  return (
    <ConfirmedAction
      label={t('suspend.action')}
      icon="pause-circle-outline"
      buttonVariant="secondary"
      title={t('suspend.title', { name })}
      message={t('suspend.message')}
      mutation={useChangeSuspension(resident.id, 'suspend')}
      onSuccess={() =>
        showToast({ tone: 'success', title: t('suspend.done', { name }) })
      }
    >
      <ConsequenceList
        consequences={[
          { icon: 'phone-portrait-outline', text: t('suspend.opening') },
          { icon: 'qr-code-outline', text: t('suspend.codes') },
          { icon: 'ticket-outline', text: t('suspend.guestPasses') },
        ]}
      />
      <OwnMembershipWarning resident={resident} />
    </ConfirmedAction>
  );
}

export function ReactivateAction({
  resident,
}: MemberActionProps): ReactElement {
  const { t } = useTranslation('residents');
  const name = getDisplayName(resident);

  return (
    <ConfirmedAction
      label={t('reactivate.action')}
      icon="play-circle-outline"
      buttonVariant="primary"
      title={t('reactivate.title', { name })}
      message={t('reactivate.message')}
      mutation={useChangeSuspension(resident.id, 'reactivate')}
      onSuccess={() =>
        showToast({ tone: 'success', title: t('reactivate.done', { name }) })
      }
    />
  );
}

export function RemoveAction({ resident }: MemberActionProps): ReactElement {
  const { t } = useTranslation('residents');
  const router = useRouter();
  const name = getDisplayName(resident);
  const otherNames = resident.otherUnitResidents.map(getDisplayName);

  const consequences: Consequence[] = [
    {
      icon: 'ticket-outline',
      text: t('remove.passes', { count: resident.activePassCount }),
    },
    { icon: 'time-outline', text: t('remove.log') },
  ];
  if (otherNames.length > 0) {
    consequences.push({
      icon: 'home-outline',
      text: t('remove.sameUnit', {
        unit: formatResidentUnit(resident.unit),
        names: otherNames.join(', '),
      }),
    });
  }

  return (
    <ConfirmedAction
      label={t('remove.action')}
      icon="person-remove-outline"
      buttonVariant="dangerOutline"
      title={t('remove.title', { name })}
      message={t('remove.message')}
      mutation={useRemoveResident(resident.id)}
      onSuccess={() => {
        showToast({ tone: 'success', title: t('remove.done', { name }) });
        router.dismissTo({
          pathname: '/residents',
          params: { status: resident.status },
        });
      }}
    >
      <ConsequenceList consequences={consequences} />
      <OwnMembershipWarning resident={resident} />
    </ConfirmedAction>
  );
}
