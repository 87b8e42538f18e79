import type { ReactElement } from 'react';
import { Switch } from 'react-native';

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
  const thumbColors = {
    thumbColor: colors.onFill,
    activeThumbColor: colors.onFill,
  };

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          ios_backgroundColor={colors.inputBorder}
          {...thumbColors}
        />
      }
    />
  );
}
