import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createThemedStyles,
  fontFamilies,
  maxFontScales,
  minHeights,
  radii,
  useFontScale,
} from '../theme';
import { Icon, type IconName } from './icon';
import { Input } from './input';
import { PressableScale } from './pressable-scale';

interface StepperProps {
  /** The accessibility label of the value. */
  label: string;
  /** 0 is shown as an empty field. */
  value: number;
  min: number;
  max: number;
  /** A typed value may lie outside `min` and `max`: the form reports that. */
  onChange: (value: number) => void;
  isDisabled?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  isDisabled = false,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = Math.min(useFontScale(), maxFontScales.content);

  function renderStepButton(
    icon: IconName,
    buttonLabel: string,
    step: number,
    isAtLimit: boolean,
  ): ReactElement {
    return (
      <PressableScale
        aria-label={buttonLabel}
        disabled={isDisabled || isAtLimit}
        isDimmed={isDisabled || isAtLimit}
        onPress={() => onChange(Math.min(max, Math.max(min, value + step)))}
        style={styles.touchTarget}
      >
        <View style={styles.button}>
          <Icon name={icon} size={18} />
        </View>
      </PressableScale>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton(
        'remove',
        t('stepper.decrease', { label }),
        -1,
        value <= min,
      )}
      <Input
        aria-label={label}
        value={value === 0 ? '' : String(value)}
        onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
        editable={!isDisabled}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={String(max).length + 1}
        selectTextOnFocus
        style={[
          styles.input,
          { width: minHeights.touchTarget * Math.max(1, fontScale) },
        ]}
      />
      {renderStepButton(
        'add',
        t('stepper.increase', { label }),
        1,
        value >= max,
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -4 },
  touchTarget: {
    width: minHeights.touchTarget,
    height: minHeights.touchTarget,
    padding: 4,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    minHeight: minHeights.touchTarget,
    fontFamily: fontFamilies.semibold,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
}));
