import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import {
  Banner,
  type IconName,
  IconTile,
  ListGroup,
  ListRow,
  Section,
} from '../../../components';
import { useMembership } from '../../../session';
import { formatDateWithYear } from '../../../time';
import { formatResidentUnit } from '../format-resident';
import { ResidentRow } from './resident-row';

export function ResidentDetails({
  resident,
}: {
  resident: Schemas['ResidentDetail'];
}): ReactElement {
  const { t } = useTranslation('residents');
  const { timezone } = useMembership().community;
  const {
    status,
    joinedAt,
    inviteExpiresAt,
    isInviteExpired,
    otherUnitResidents,
  } = resident;

  function formatDay(instant: string | null): string | null {
    return instant && formatDateWithYear(instant, timezone);
  }

  const fields: { icon: IconName; label: string; value: string | null }[] = [
    { icon: 'mail-outline', label: t('detail.email'), value: resident.email },
    { icon: 'call-outline', label: t('detail.phone'), value: resident.phone },
    {
      icon: 'calendar-outline',
      label: t('detail.joined'),
      value: formatDay(joinedAt),
    },
    {
      icon: 'paper-plane-outline',
      label: t('detail.invited'),
      value: formatDay(joinedAt ? null : resident.invitedAt),
    },
    {
      icon: 'hourglass-outline',
      label: t('detail.inviteExpires'),
      value: formatDay(isInviteExpired ? null : inviteExpiresAt),
    },
  ];

  return (
    <>
      {isInviteExpired && (
        <Banner icon="time-outline" message={t('detail.inviteExpired')} />
      )}
      {status === 'suspended' && (
        <Banner icon="pause-circle-outline" message={t('detail.suspended')} />
      )}
      {status === 'removed' && (
        <Banner
          icon="information-circle-outline"
          tone="neutral"
          message={t('detail.removed')}
        />
      )}
      <ListGroup>
        {fields.map(
          ({ icon, label, value }) =>
            value && (
              <ListRow
                key={label}
                title={value}
                subtitle={label}
                leading={<IconTile icon={icon} />}
              />
            ),
        )}
      </ListGroup>
      {otherUnitResidents.length > 0 && (
        <Section
          title={t('detail.sameUnit', {
            unit: formatResidentUnit(resident.unit),
          })}
        >
          <ListGroup>
            {otherUnitResidents.map((other) => (
              <ResidentRow
                key={other.id}
                resident={other}
                impliedStatus="active"
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
