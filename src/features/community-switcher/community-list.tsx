import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListGroup, ListRow, Pill } from '../../components';
import { type Membership, useAccess, useSelectCommunity } from '../../session';
import { formatUnitAndRole } from './format-membership';

interface CommunityListProps {
  memberships: Membership[];
  onSelected?: () => void;
}

export function CommunityList({
  memberships,
  onSelected,
}: CommunityListProps): ReactElement {
  const { t } = useTranslation('auth');
  const currentId = useAccess().membership?.id;
  const selectCommunity = useSelectCommunity();

  function renderStatus({ id, status }: Membership): ReactElement {
    if (status === 'suspended') {
      return <Pill label={t('switcher.suspended')} tone="warning" />;
    }
    return id === currentId ? (
      <Pill label={t('switcher.current')} tone="accent" />
    ) : (
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    );
  }

  return (
    <ListGroup>
      {memberships.map((membership) => (
        <ListRow
          key={membership.id}
          leading={
            <IconTile
              icon="home-outline"
              tone={membership.id === currentId ? 'accent' : 'neutral'}
            />
          }
          title={membership.community.name}
          subtitle={formatUnitAndRole(membership)}
          trailing={renderStatus(membership)}
          onPress={() => {
            onSelected?.();
            selectCommunity(membership.communityId);
          }}
        />
      ))}
    </ListGroup>
  );
}
