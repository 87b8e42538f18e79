import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { getErrorMessage, type Schemas, useIsOffline } from '../../../api';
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
import { useLastSeen } from '../hooks/use-last-seen';
import { ControllerStatusPill } from './controller-status-pill';

/** In a narrower window, the status pill leaves no room for the gate's name. */
const MIN_WIDTH_FOR_COLUMNS = 360;

function GateRow({ gate }: { gate: Schemas['Gate'] }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const router = useRouter();
  const { width } = useWindowDimensions();
  const lastSeen = useLastSeen(gate.controller);

  function getSubtitle(): string {
    if (gate.controller?.status !== 'offline' || !lastSeen) {
      return t('gate.opensFor', { count: gate.openSeconds });
    }
    return lastSeen === t('common:time.justNow')
      ? t('gate.lastSeenJustNow')
      : t('gate.lastSeen', { lastSeen });
  }

  return (
    <ListRow
      leading={<IconTile icon="hardware-chip-outline" />}
      title={gate.name}
      subtitle={getSubtitle()}
      trailing={<ControllerStatusPill controller={gate.controller} />}
      isStacked={width < MIN_WIDTH_FOR_COLUMNS}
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
          message={t('gate.loadFailed', {
            reason: getErrorMessage(gates.error),
          })}
          action={{
            label: t('common:retry'),
            onPress: () => void gates.refetch(),
          }}
        />
      )}
    </Section>
  );
}
