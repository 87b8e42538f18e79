import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../../api';
import { Icon, PressableScale, Section, Text } from '../../../components';
import { createThemedStyles, radii, spacing } from '../../../theme';

type Role = Schemas['Resident']['role'];

const ROLES: Role[] = ['resident', 'manager'];

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  const { t } = useTranslation('residents');
  const styles = useStyles();

  return (
    <Section title={t('role.label')}>
      <View
        role="radiogroup"
        aria-label={t('role.label')}
        style={styles.options}
      >
        {ROLES.map((role) => {
          const isSelected = role === value;
          return (
            <PressableScale
              key={role}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(role)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <View style={styles.texts}>
                <Text variant="bodyStrong">{t(`role.${role}`)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(`role.${role}Description`)}
                </Text>
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isSelected ? 'accent' : 'inputBorder'}
              />
            </PressableScale>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.accentTint },
  texts: { flex: 1 },
}));
