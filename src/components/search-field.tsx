import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createThemedStyles,
  maxFontScales,
  minHeights,
  radii,
  spacing,
} from '../theme';
import { Icon } from './icon';
import { Input } from './input';
import { PressableScale } from './pressable-scale';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={maxFontScales.control}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <PressableScale
          aria-label={t('clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={18} color="textSecondary" />
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minHeight: minHeights.touchTarget,
    paddingVertical: spacing.sm,
  },
  clearButton: {
    width: minHeights.touchTarget,
    height: minHeights.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
