import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Banner,
  IconTile,
  ListGroup,
  ListRow,
  Section,
} from '../../../components';
import { useMembership } from '../../../session';
import { formatEventUnit } from '../event-text';
import type { GateEvent } from '../gate-event';

/** The guest and the resident of an event, each linked to its screen. */
export function EventPeople({
  event,
}: {
  event: GateEvent;
}): ReactElement | null {
  const { t } = useTranslation('activity');
  const router = useRouter();
  const isManager = useMembership().role === 'manager';
  const { guestName, passId, actorName, membershipId } = event;

  if (!isManager && !event.isOwn && event.type !== 'manual') {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message={t('detail.private')}
      />
    );
  }
  if (guestName === null && actorName === null) {
    return null;
  }

  const canOpenResident = isManager && membershipId !== null;
  const roleLabel = passId === null ? t('detail.resident') : t('detail.host');
  return (
    <Section title={t('detail.people')}>
      <ListGroup>
        {guestName !== null && (
          <ListRow
            leading={<IconTile icon="ticket-outline" tone="accent" />}
            title={guestName}
            subtitle={t('detail.guest')}
            hasChevron
            onPress={() => router.push(`/passes/${passId}`)}
          />
        )}
        {actorName !== null && (
          <ListRow
            leading={<Avatar name={actorName} />}
            title={event.isOwn ? t('detail.you') : actorName}
            subtitle={[roleLabel, formatEventUnit(event)]
              .filter(Boolean)
              .join(' · ')}
            hasChevron={canOpenResident}
            onPress={
              canOpenResident
                ? () => router.push(`/residents/${membershipId}`)
                : undefined
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
