import type { ReactElement } from 'react';

import { createThemedStyles, maxFontScales, radii, spacing } from '../theme';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

const FAB_HEIGHT = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FAB_CLEARANCE = FAB_HEIGHT + spacing.lg + spacing.xxl;

interface FabProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

/** The floating action button. Render it as the last child of a `TabScreen`. */
export function Fab({
  label,
  icon,
  onPress,
  isDisabled = false,
}: FabProps): ReactElement {
  const styles = useStyles();
  const labelColor = isDisabled ? 'textSecondary' : 'onFill';

  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.fab, isDisabled ? styles.disabled : styles.enabled]}
    >
      <Icon name={icon} size={22} color={labelColor} />
      <Text
        variant="bodyStrong"
        color={labelColor}
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fab: {
    position: 'absolute',
    right: spacing.screenEdge,
    bottom: spacing.lg,
    minHeight: FAB_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radii.full,
  },
  enabled: {
    backgroundColor: colors.primary,
    boxShadow: `0 8px 20px ${colors.glow}`,
  },
  disabled: {
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
