import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, minHeights, radii, useTheme } from '../theme';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `square` matches the height of a `Button` beside it; `plain` has no fill. */
  variant?: 'round' | 'square' | 'plain';
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <Icon name={icon} size={variant === 'plain' ? 24 : 20} />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: minHeights.touchTarget,
    minHeight: minHeights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  round: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  square: {
    minWidth: minHeights.button,
    minHeight: minHeights.button,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
