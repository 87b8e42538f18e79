import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, IconTile, OptionSheet } from '../../../components';
import type { PassScope } from '../hooks/use-pass-list';

interface ScopePickerProps {
  scope: PassScope;
  onChange: (scope: PassScope) => void;
}

/** A manager's switch between their own passes and everyone's. */
export function ScopePicker({
  scope,
  onChange,
}: ScopePickerProps): ReactElement {
  const { t } = useTranslation('passes');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(`list.scope.${scope}`);

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('list.scope.label', { scope: label })}
        hasMenu
        isSelected={scope === 'community'}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet<PassScope>
        isVisible={isSheetVisible}
        title={t('list.scope.title')}
        options={[
          {
            value: 'own',
            label: t('list.scope.own'),
            description: t('list.scope.ownDescription'),
            leading: <IconTile icon="person-outline" />,
          },
          {
            value: 'community',
            label: t('list.scope.community'),
            description: t('list.scope.communityDescription'),
            leading: <IconTile icon="people-outline" />,
          },
        ]}
        value={scope}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
