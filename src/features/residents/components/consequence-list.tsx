import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  type IconName,
  IconTile,
  ListGroup,
  ListRow,
} from '../../../components';
import { useMembership } from '../../../session';

export interface Consequence {
  icon: IconName;
  text: string;
}

interface ConsequenceListProps {
  membershipId: string;
  consequences: Consequence[];
}

/** What an action does to a member, with a warning when that member is the user. */
export function ConsequenceList({
  membershipId,
  consequences,
}: ConsequenceListProps): ReactElement {
  const { t } = useTranslation('residents');
  const isOwnMembership = useMembership().id === membershipId;

  return (
    <>
      <ListGroup>
        {consequences.map(({ icon, text }) => (
          <ListRow
            key={icon}
            title={text}
            leading={<IconTile icon={icon} size={32} />}
          />
        ))}
      </ListGroup>
      {isOwnMembership && (
        <Banner icon="warning-outline" message={t('selfWarning')} />
      )}
    </>
  );
}
