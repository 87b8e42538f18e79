import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { FieldError } from './field-error';
import { Input, type InputProps } from './input';
import { Text } from './text';

type CodeKind = 'digits' | 'alphanumeric';

const ignoredCharacters: Record<CodeKind, RegExp> = {
  digits: /[^0-9]/g,
  alphanumeric: /[^0-9A-Z]/g,
};

const keyboardProps: Record<CodeKind, InputProps> = {
  digits: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  alphanumeric: {
    keyboardType: 'ascii-capable',
    autoCapitalize: 'characters',
    autoComplete: 'off',
  },
};

interface CodeInputProps {
  /** The accessibility label. */
  label: string;
  length: number;
  kind: CodeKind;
  value: string;
  /** Receives the code in upper case, without spaces or hyphens. */
  onChangeText: (code: string) => void;
  /** Called when an edit fills the last cell. */
  onComplete?: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** One transparent input covers the cells, so paste, autofill and screen readers see one field. */
export function CodeInput({
  label,
  length,
  kind,
  value,
  onChangeText,
  onComplete,
  error,
  autoFocus,
  ref,
}: CodeInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const focusedIndex = isFocused ? Math.min(value.length, length - 1) : null;

  function handleChangeText(text: string): void {
    const code = text
      .toUpperCase()
      .replace(ignoredCharacters[kind], '')
      .slice(0, length);
    if (code === value) {
      return;
    }
    onChangeText(code);
    if (code.length === length) {
      onComplete?.(code);
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <View
          aria-hidden
          style={[styles.cells, length > 6 && styles.narrowCells]}
        >
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === focusedIndex && styles.focusedCell,
              ]}
            >
              <Text
                variant="heading"
                maxFontSizeMultiplier={1.3}
                style={styles.character}
              >
                {value.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        <Input
          ref={ref}
          aria-label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCorrect={false}
          {...keyboardProps[kind]}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.sm },
  narrowCells: { gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focusedCell: { borderWidth: 2, borderColor: colors.accent },
  character: { fontSize: 24, lineHeight: 30 },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The opacity
  // also hides the caret: with caretHidden, Android shows no Paste menu.
  input: { color: 'transparent', opacity: 0.02 },
}));
