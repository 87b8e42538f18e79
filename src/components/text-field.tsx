import { type ReactElement, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { View } from 'react-native';

import { createThemedStyles, minHeights, radii, spacing } from '../theme';
import { FieldError } from './field-error';
import { Icon, type IconName } from './icon';
import { Input, type InputProps } from './input';
import { Text } from './text';

interface TextFieldProps extends Omit<InputProps, 'style'> {
  label: string;
  icon?: IconName;
  /** Shown below the field while it has no error. */
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to react-hook-form. The field's error message must be user text. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  label: { paddingTop: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  readOnly: {
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minHeight: minHeights.input - 2,
    paddingVertical: spacing.sm,
  },
  multilineInput: {
    minHeight: 88,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
