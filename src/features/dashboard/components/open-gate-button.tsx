import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { Icon, type IconName, PressableScale, Text } from '../../../components';
import {
  type ColorName,
  radii,
  spacing,
  useFontScale,
  useTheme,
} from '../../../theme';
import type { OpenPhase } from '../hooks/use-open-gate';
import { ButtonHalo, HALO_WIDTH, RING_WIDTH } from './button-halo';
import { ProgressArc } from './progress-arc';

export const OPEN_BUTTON_SIZE = 148;
const ICON_SIZE = 34;
/** The button and its labels scale together, up to the width of a small phone. */
const MAX_FONT_SCALE = 1.35;

interface Appearance {
  icon: IconName;
  /** The gradient's two colors. The labels are in the area of the bottom one. */
  fill: [top: ColorName, bottom: ColorName];
  label: ColorName;
}

const activeAppearance: Appearance = {
  icon: 'lock-open',
  fill: ['brand', 'primary'],
  label: 'onFill',
};

const appearanceByPhase: Record<Exclude<OpenPhase, 'idle'>, Appearance> = {
  opening: activeAppearance,
  opened: {
    icon: 'checkmark',
    fill: ['successFill', 'successFill'],
    label: 'onFill',
  },
  failed: {
    icon: 'close',
    fill: ['dangerTint', 'dangerTint'],
    label: 'danger',
  },
  unanswered: {
    icon: 'cloud-offline-outline',
    fill: ['warningTint', 'warningTint'],
    label: 'warning',
  },
};

const offlineAppearance: Appearance = {
  icon: 'lock-open',
  fill: ['surfaceMuted', 'surfaceMuted'],
  label: 'textSecondary',
};

/** The button stays enabled, since the cached controller status can be stale. */
const controllerUnavailableAppearance: Appearance = {
  icon: 'lock-open',
  fill: ['accentTint', 'accentTint'],
  label: 'accent',
};

interface OpenGateButtonProps {
  phase: OpenPhase;
  gateName: string;
  isOffline: boolean;
  isControllerOnline: boolean;
  onPress: () => void;
}

function getAppearance({
  phase,
  isOffline,
  isControllerOnline,
}: OpenGateButtonProps): Appearance {
  if (phase !== 'idle') {
    return appearanceByPhase[phase];
  }
  if (isOffline) {
    return offlineAppearance;
  }
  return isControllerOnline
    ? activeAppearance
    : controllerUnavailableAppearance;
}

export function OpenGateButton(props: OpenGateButtonProps): ReactElement {
  const { phase, gateName, isOffline, onPress } = props;
  const { t } = useTranslation('dashboard');
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const scale = Math.min(MAX_FONT_SCALE, Math.max(1, fontScale));
  const size = OPEN_BUTTON_SIZE * scale;
  const appearance = getAppearance(props);
  const [topColor, bottomColor] = appearance.fill;
  const stateLabel = t(`open.${phase}`);
  const labelProps = {
    color: appearance.label,
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  return (
    <View style={[styles.container, { height: size + 2 * HALO_WIDTH }]}>
      <ButtonHalo buttonSize={size} color={colors[topColor]} />
      {phase === 'opening' && (
        <ProgressArc radius={size / 2 + RING_WIDTH} color={colors.brand} />
      )}
      <PressableScale
        aria-label={t('open.buttonLabel', { state: stateLabel, gateName })}
        aria-busy={phase === 'opening'}
        disabled={phase !== 'idle' || isOffline}
        hitSlop={RING_WIDTH}
        onPress={() => onPress()}
        style={[styles.button, { width: size, height: size }]}
      >
        <Svg
          aria-hidden
          width={size}
          height={size}
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <LinearGradient id="fill" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors[topColor]} />
              <Stop offset={0.55} stopColor={colors[bottomColor]} />
            </LinearGradient>
          </Defs>
          <Circle cx={size / 2} cy={size / 2} r={size / 2} fill="url(#fill)" />
        </Svg>
        <Icon
          name={appearance.icon}
          size={ICON_SIZE * scale}
          color={appearance.label}
        />
        <Text {...labelProps} variant="heading" style={styles.stateLabel}>
          {stateLabel}
        </Text>
        <Text {...labelProps} variant="captionMedium" style={styles.gateName}>
          {gateName}
        </Text>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xs,
    borderRadius: radii.full,
  },
  stateLabel: { marginTop: spacing.xs, fontSize: 19 },
  gateName: { maxWidth: '74%' },
});
