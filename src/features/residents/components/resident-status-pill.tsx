import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import { Pill } from '../../../components';

const toneByStatus = {
  active: 'success',
  invited: 'info',
  expired: 'warning',
  suspended: 'danger',
  removed: 'neutral',
} as const;

export function ResidentStatusPill({
  resident,
}: {
  resident: Schemas['Resident'];
}): ReactElement {
  const { t } = useTranslation('residents');
  const status = resident.isInviteExpired ? 'expired' : resident.status;

  return <Pill label={t(`status.${status}`)} tone={toneByStatus[status]} />;
}
