import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow, QueryFallback, Sheet } from '../../../components';
import { useGates } from '../../community/hooks/use-gates';
import type { FilterSheetProps } from '../filter-selection';

/** A separate component, so that the gates are fetched only while the sheet is open. */
function GateOptions({
  value,
  onSelect,
  onClose,
}: FilterSheetProps<'gate'>): ReactElement {
  const { t } = useTranslation('activity');
  const gates = useGates();

  if (!gates.data) {
    return <QueryFallback query={gates} />;
  }

  return (
    <View role="radiogroup" aria-label={t('filters.gate.title')}>
      {[undefined, ...gates.data].map((gate) => (
        <OptionRow
          key={gate?.id ?? 'all'}
          label={gate?.name ?? t('filters.gate.all')}
          isSelected={gate?.id === value?.id}
          onPress={() => {
            onSelect(gate);
            onClose();
          }}
        />
      ))}
    </View>
  );
}

export function GateFilterSheet(props: FilterSheetProps<'gate'>): ReactElement {
  const { t } = useTranslation('activity');

  return (
    <Sheet
      isVisible={props.isVisible}
      title={t('filters.gate.title')}
      onClose={props.onClose}
    >
      <GateOptions {...props} />
    </Sheet>
  );
}
