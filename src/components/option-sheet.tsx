import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  createThemedStyles,
  minHeights,
  radii,
  spacing,
  useIsLargeText,
} from '../theme';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';

const CHECKMARK_SIZE = 20;

interface OptionContent {
  label: string;
  description?: string;
  /** An `IconTile` or `Avatar`. */
  leading?: ReactNode;
  /** A pill at the end of the row. It moves below the label at large text. */
  trailing?: ReactNode;
}

interface OptionRowProps extends OptionContent {
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a single-choice list inside a `Sheet`. */
export function OptionRow({
  label,
  description,
  leading,
  trailing,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {leading}
      <View style={styles.texts}>
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={3}
        >
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
        {isLargeText && trailing ? (
          <View style={styles.stackedTrailing}>{trailing}</View>
        ) : null}
      </View>
      {!isLargeText && trailing}
      <View style={styles.checkmark}>
        {isSelected && (
          <Icon name="checkmark" size={CHECKMARK_SIZE} color="accent" />
        )}
      </View>
    </Pressable>
  );
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly (OptionContent & { value: Value })[];
  value: Value;
  /** The sheet calls `onClose` after `onSelect`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Further content below the options. */
  children?: ReactNode;
}

export function OptionSheet<Value extends string | number | null | undefined>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={String(optionValue)}
            {...content}
            isSelected={optionValue === value}
            onPress={() => {
              onSelect(optionValue);
              onClose();
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: minHeights.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.surfaceMuted },
  texts: { flex: 1 },
  stackedTrailing: { alignSelf: 'flex-start', marginTop: spacing.xs },
  // Reserved in every row, so that the rows' trailing content is aligned.
  checkmark: { width: CHECKMARK_SIZE },
}));
