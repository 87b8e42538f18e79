import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode, useIsOffline } from '../../../api';
import {
  Card,
  EmptyState,
  QueryFallback,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../../components';
import { useMembership } from '../../../session';
import {
  maxFontScales,
  minHeights,
  radii,
  spacing,
  useIsLargeText,
} from '../../../theme';
import { ControllerStatusPill } from '../../community/components/controller-status-pill';
import { useGates } from '../../community/hooks/use-gates';
import { useOpenGate } from '../hooks/use-open-gate';
import { useSelectedGate } from '../hooks/use-selected-gate';
import { HALO_WIDTH } from './button-halo';
import { GateAdvice } from './gate-advice';
import { GatePicker } from './gate-picker';
import { OPEN_BUTTON_SIZE, OpenGateButton } from './open-gate-button';

export function GateCard({
  onShowPass,
}: {
  onShowPass: () => void;
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const gatesQuery = useGates();
  const gates = gatesQuery.data;
  const [gate, selectGate] = useSelectedGate(gates);
  const { openGate, phase, cooldownSeconds, requestedGate, error } =
    useOpenGate();

  if (!gates || !gate) {
    return (
      <Card style={styles.card}>
        {gates ? (
          <NoGates />
        ) : (
          <QueryFallback query={gatesQuery} skeleton={<GateSkeleton />} />
        )}
      </Card>
    );
  }

  // A result keeps its own gate's name when the user selects another gate.
  const buttonGate = phase === 'idle' ? gate : (requestedGate ?? gate);
  // Being offline or rate limited can last longer than the cooldown.
  const isCountdownShown =
    cooldownSeconds > 0 && !isOffline && !hasErrorCode(error, 'rate_limited');

  return (
    <Card style={styles.card}>
      <View style={[styles.header, isLargeText && styles.largeTextHeader]}>
        <GatePicker gates={gates} selectedGate={gate} onSelect={selectGate} />
        <ControllerStatusPill controller={gate.controller} />
      </View>
      <OpenGateButton
        phase={phase}
        gateName={buttonGate.name}
        isOffline={isOffline}
        isControllerOnline={gate.controller?.status === 'online'}
        onPress={() => openGate(gate)}
      />
      <View style={styles.cooldown}>
        {isCountdownShown && (
          <Text
            variant="footnote"
            color="textSecondary"
            align="center"
            isTabular
            maxFontSizeMultiplier={maxFontScales.control}
          >
            {t('open.cooldown', { seconds: cooldownSeconds })}
          </Text>
        )}
      </View>
      <GateAdvice
        gate={gate}
        error={requestedGate?.id === gate.id ? error : null}
        onShowPass={onShowPass}
      />
    </Card>
  );
}

function NoGates(): ReactElement {
  const { t } = useTranslation('dashboard');
  const router = useRouter();
  const isManager = useMembership().role === 'manager';

  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('gate.noneTitle')}
      message={t(isManager ? 'gate.noneForManager' : 'gate.noneForResident')}
      action={
        isManager
          ? { label: t('gate.add'), onPress: () => router.push('/gates/new') }
          : undefined
      }
    />
  );
}

function GateSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.header}>
        <SkeletonBlock width={96} height={16} />
        <SkeletonBlock width={72} height={24} radius={radii.full} />
      </View>
      <View style={styles.skeletonButton}>
        <SkeletonBlock
          width={OPEN_BUTTON_SIZE}
          height={OPEN_BUTTON_SIZE}
          radius={radii.full}
        />
      </View>
      <View style={styles.cooldown} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingTop: 6, paddingBottom: 0 },
  header: {
    minHeight: minHeights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    // The header overlaps the top of the halo.
    marginBottom: -spacing.sm,
    zIndex: 1,
  },
  largeTextHeader: { marginTop: spacing.xs, marginBottom: 0 },
  cooldown: { minHeight: 26, paddingTop: 2, paddingBottom: spacing.sm },
  skeletonButton: { alignItems: 'center', paddingVertical: HALO_WIDTH },
});
