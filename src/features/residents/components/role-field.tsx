import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../api';
import { IconTile, OptionRow, Section } from '../../../components';

type Role = Schemas['Resident']['role'];

const roleOptions = [
  { role: 'resident', icon: 'home-outline' },
  { role: 'manager', icon: 'shield-checkmark-outline' },
] as const;

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  const { t } = useTranslation('residents');

  return (
    <Section title={t('role.label')}>
      <View role="radiogroup" aria-label={t('role.label')}>
        {roleOptions.map(({ role, icon }) => (
          <OptionRow
            key={role}
            label={t(`role.${role}`)}
            description={t(`role.${role}Description`)}
            leading={
              <IconTile
                icon={icon}
                tone={role === value ? 'accent' : 'neutral'}
              />
            }
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Section>
  );
}
