import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type ColorName, minHeights, radii, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

type ButtonVariant =
  'primary' | 'secondary' | 'plain' | 'danger' | 'dangerOutline';

const variantColors: Record<
  ButtonVariant,
  { label: ColorName; fill?: ColorName; outline?: ColorName }
> = {
  primary: { label: 'onFill', fill: 'primary' },
  secondary: { label: 'text', fill: 'surfaceMuted' },
  plain: { label: 'accent' },
  danger: { label: 'onFill', fill: 'dangerFill' },
  dangerOutline: { label: 'danger', outline: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { label: labelColor, fill, outline } = variantColors[variant];

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1, borderColor: colors[outline] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && (
        <Icon
          name={icon}
          size={size === 'compact' ? 18 : 20}
          color={labelColor}
        />
      )}
      <Text
        variant={size === 'compact' ? 'captionStrong' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  regular: { minHeight: minHeights.button, paddingHorizontal: spacing.xl },
  compact: { minHeight: minHeights.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
