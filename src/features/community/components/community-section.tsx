import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Schemas, useIsOffline } from '../../../api';
import {
  Banner,
  IconTile,
  ListGroup,
  ListRow,
  ListSkeleton,
  Section,
} from '../../../components';
import { useMembership } from '../../../session';
import { useGates } from '../hooks/use-gates';
import { useIsRowStacked } from '../hooks/use-is-row-stacked';
import { useLastSeen } from '../hooks/use-last-seen';
import { ControllerStatusPill } from './controller-status-pill';

function GateRow({ gate }: { gate: Schemas['Gate'] }): ReactElement {
  const { t } = useTranslation('community');
  const router = useRouter();
  const isStacked = useIsRowStacked(gate.name);
  const lastSeen = useLastSeen(gate.controller);

  function getSubtitle(): string {
    if (gate.controller?.status !== 'offline' || !lastSeen) {
      return t('gate.opensFor', { count: gate.openSeconds });
    }
    return lastSeen.isWithinLastMinute
      ? t('gate.lastSeenJustNow')
      : t('gate.lastSeen', { lastSeen: lastSeen.text });
  }

  return (
    <ListRow
      leading={<IconTile icon="hardware-chip-outline" />}
      title={gate.name}
      subtitle={getSubtitle()}
      trailing={<ControllerStatusPill controller={gate.controller} />}
      isStacked={isStacked}
      hasChevron
      onPress={() => router.push(`/gates/${gate.id}`)}
    />
  );
}

/** The manager's part of the Settings tab. */
export function CommunitySection(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const router = useRouter();
  const isOffline = useIsOffline();
  const { community } = useMembership();
  const gates = useGates();

  return (
    <Section title={community.name}>
      {gates.isLoading && !gates.isFetched ? (
        <ListSkeleton rowCount={3} />
      ) : (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="business-outline" />}
            title={t('settings.title')}
            subtitle={t('settings.summary')}
            hasChevron
            onPress={() => router.push('/settings/community')}
          />
          {gates.data?.map((gate) => (
            <GateRow key={gate.id} gate={gate} />
          ))}
          <ListRow
            leading={<IconTile icon="add" tone="accent" />}
            title={t('gate.add')}
            subtitle={gates.data?.length === 0 ? t('gate.none') : undefined}
            isDisabled={isOffline}
            onPress={() => router.push('/gates/new')}
          />
        </ListGroup>
      )}
      {gates.isError && !isOffline && (
        <Banner
          icon="alert-circle-outline"
          message={t('gate.loadFailed')}
          action={{
            label: t('common:retry'),
            onPress: () => void gates.refetch(),
          }}
        />
      )}
    </Section>
  );
}
