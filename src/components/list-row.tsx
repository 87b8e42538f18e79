import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import {
  type ColorName,
  createThemedStyles,
  minHeights,
  spacing,
  useIsLargeText,
} from '../theme';
import { FieldError } from './field-error';
import { Icon } from './icon';
import { Text } from './text';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Truncates a title that has no good place to wrap, such as an email address. */
  isTitleTruncated?: boolean;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A third, smaller line. */
  footnote?: string;
  /** An `IconTile` or `Avatar`. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A pill or control at the end of the row. It moves below the title at large text. */
  trailing?: ReactNode;
  /** Moves `value` and `trailing` below the title at any text size. */
  isStacked?: boolean;
  /** A small control that stays at the end of the row at any text size. */
  accessory?: ReactNode;
  error?: string;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Replaces the row's text as the label of a pressable row. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor,
  isTitleTruncated = false,
  subtitle,
  subtitleColor = 'textSecondary',
  footnote,
  leading,
  value,
  trailing,
  isStacked = false,
  accessory,
  error,
  onPress,
  hasChevron = false,
  isDisabled = false,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasSecondColumn = Boolean(value || trailing);
  const hasStackedColumns = hasSecondColumn && (isLargeText || isStacked);

  const content = (
    <>
      <View style={[styles.content, isDisabled && styles.disabled]}>
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <View
          style={hasStackedColumns ? styles.stackedColumns : styles.columns}
        >
          <View
            style={[styles.texts, !hasStackedColumns && styles.flexibleTexts]}
          >
            <Text
              variant={leading || subtitle ? 'bodyStrong' : 'body'}
              color={titleColor}
              numberOfLines={isTitleTruncated ? 1 : undefined}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color={subtitleColor}>
                {subtitle}
              </Text>
            ) : null}
            {footnote ? (
              <Text variant="footnote" color="textSecondary" numberOfLines={2}>
                {footnote}
              </Text>
            ) : null}
          </View>
          {value ? (
            <Text
              variant="caption"
              color="textSecondary"
              align={hasStackedColumns ? 'left' : 'right'}
              style={!hasStackedColumns && styles.value}
            >
              {value}
            </Text>
          ) : null}
          {trailing}
        </View>
        {accessory}
        {hasChevron && (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )}
      </View>
      <FieldError message={error} style={styles.error} />
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: minHeights.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.5 },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  leading: { paddingVertical: spacing.sm },
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedColumns: {
    flex: 1,
    alignItems: 'flex-start',
    paddingBottom: spacing.sm,
  },
  texts: {
    maxWidth: '100%',
    minHeight: minHeights.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  flexibleTexts: { flex: 1 },
  error: { paddingBottom: spacing.sm },
  value: { maxWidth: '60%', paddingVertical: spacing.sm },
}));
