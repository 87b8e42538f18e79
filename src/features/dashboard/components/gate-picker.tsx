import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../../api';
import { Icon, OptionSheet, PressableScale, Text } from '../../../components';
import { maxFontScales, minHeights, spacing } from '../../../theme';
import { ControllerStatusPill } from '../../community/components/controller-status-pill';

interface GatePickerProps {
  gates: Schemas['Gate'][];
  selectedGate: Schemas['Gate'];
  onSelect: (gateId: string) => void;
}

/** The selected gate's name. With several gates, it opens a sheet that lists them. */
export function GatePicker({
  gates,
  selectedGate,
  onSelect,
}: GatePickerProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const gateName = (
    <Text
      variant="bodyStrong"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.control}
      style={styles.name}
    >
      {selectedGate.name}
    </Text>
  );

  if (gates.length === 1) {
    return gateName;
  }

  return (
    <>
      <PressableScale
        aria-label={t('gate.chooseLabel', { gateName: selectedGate.name })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        {gateName}
        <Icon name="chevron-down" size={16} />
      </PressableScale>
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('gate.choose')}
        options={gates.map(({ id, name, controller }) => ({
          value: id,
          label: name,
          trailing: <ControllerStatusPill controller={controller} />,
        }))}
        value={selectedGate.id}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: minHeights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
