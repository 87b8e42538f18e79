import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListGroup, ListRow } from '../../components';
import { type Membership, useAccess, useSelectCommunity } from '../../session';
import { formatUnitAndRole } from './format-membership';

interface CommunityRowProps {
  membership: Membership;
  onPress: () => void;
}

function CommunityRow({
  membership,
  onPress,
}: CommunityRowProps): ReactElement {
  const { t } = useTranslation('auth');
  const isCurrent = useAccess().membership?.id === membership.id;
  const isSuspended = membership.status === 'suspended';
  const communityName = membership.community.name;
  const unitAndRole = formatUnitAndRole(membership);

  return (
    <ListRow
      leading={
        <IconTile icon="home-outline" tone={isCurrent ? 'accent' : 'neutral'} />
      }
      title={communityName}
      subtitle={isSuspended ? t('switcher.suspended') : unitAndRole}
      subtitleColor={isSuspended ? 'warning' : 'textSecondary'}
      accessory={
        isCurrent && <Icon name="checkmark-circle" size={24} color="accent" />
      }
      hasChevron={!isCurrent}
      accessibilityLabel={
        isCurrent
          ? t('switcher.currentLabel', { communityName, unitAndRole })
          : undefined
      }
      onPress={onPress}
    />
  );
}

interface CommunityListProps {
  memberships: Membership[];
  onSelected?: () => void;
}

export function CommunityList({
  memberships,
  onSelected,
}: CommunityListProps): ReactElement {
  const selectCommunity = useSelectCommunity();

  return (
    <ListGroup>
      {memberships.map((membership) => (
        <CommunityRow
          key={membership.id}
          membership={membership}
          onPress={() => {
            onSelected?.();
            selectCommunity(membership.communityId);
          }}
        />
      ))}
    </ListGroup>
  );
}
