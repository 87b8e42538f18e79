import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import { Avatar, ListRow, Pill } from '../../../components';
import { useIsRowStacked } from '../../community/hooks/use-is-row-stacked';
import { formatResidentUnit, getDisplayName } from '../format-resident';
import { ResidentStatusPill } from './resident-status-pill';

interface ResidentRowProps {
  resident: Schemas['Resident'];
  /** The status that the surrounding list implies, which needs no pill. */
  impliedStatus: 'active' | 'invited';
}

export function ResidentRow({
  resident,
  impliedStatus,
}: ResidentRowProps): ReactElement {
  const { t } = useTranslation('residents');
  const router = useRouter();
  const name = getDisplayName(resident);
  const unit = formatResidentUnit(resident.unit);
  const isStacked = useIsRowStacked(name);
  const { isInviteExpired } = resident;
  const hasStatusPill = resident.status !== impliedStatus && !isInviteExpired;
  const rolePill = resident.role === 'manager' && (
    <Pill label={t('role.manager')} tone="info" />
  );

  return (
    <ListRow
      title={name}
      isTitleTruncated={resident.name === null}
      subtitle={isInviteExpired ? `${unit} · ${t('status.expired')}` : unit}
      subtitleColor={isInviteExpired ? 'warning' : undefined}
      leading={<Avatar name={name} />}
      trailing={
        hasStatusPill ? <ResidentStatusPill resident={resident} /> : rolePill
      }
      isStacked={isStacked}
      hasChevron
      onPress={() => router.push(`/residents/${resident.id}`)}
    />
  );
}
