import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import { Avatar, IconTile, ListRow } from '../../../components';
import { formatResidentUnit, formatUnitAndEmail } from '../format-resident';

const iconBySkipReason = {
  existing: { icon: 'checkmark-circle-outline', tone: 'neutral' },
  duplicate: { icon: 'copy-outline', tone: 'neutral' },
  missing_email: { icon: 'mail-outline', tone: 'warning' },
  invalid_email: { icon: 'alert-circle-outline', tone: 'danger' },
  too_long: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

export function RosterRow({
  row,
}: {
  row: Schemas['RosterRow'];
}): ReactElement {
  const { t } = useTranslation('residents');
  const title = row.name ?? row.email ?? formatResidentUnit(row.unit);

  if (row.status === 'new') {
    return (
      <ListRow
        title={title}
        subtitle={formatUnitAndEmail(row)}
        leading={<Avatar name={title} />}
      />
    );
  }

  return (
    <ListRow
      title={title}
      subtitle={t(`import.skipReason.${row.status}`, { email: row.email })}
      leading={<IconTile {...iconBySkipReason[row.status]} />}
      value={t('import.row', { rowNumber: row.rowNumber })}
    />
  );
}
