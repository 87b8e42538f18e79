import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  createThemedStyles,
  maxFontScales,
  minHeights,
  radii,
  spacing,
} from '../theme';
import { Icon, type IconName } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a chevron: the chip opens a sheet. */
  hasMenu?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  hasMenu = false,
  isSelected = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      // ARIA does not allow aria-selected on a button.
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      isDimmed={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="captionMedium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.label}
        >
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </PressableScale>
  );
}

/** Scrolls chips horizontally from one screen edge to the other. Its parent has the screen padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: minHeights.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screenEdge },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screenEdge },
}));
