import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useServices } from '../services';
import { useTheme } from '../theme';
import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onValueChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { Switch } = useServices();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessory={
        <Switch
          accessible
          // On a phone, Switch ignores aria-label.
          accessibilityLabel={title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={colors.onFill}
          style={isDisabled && styles.disabled}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // iOS dims a disabled switch itself; elsewhere the custom colors override that.
  disabled: { opacity: Platform.OS === 'ios' ? 1 : 0.45 },
});
