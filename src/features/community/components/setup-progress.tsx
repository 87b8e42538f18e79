import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Meter, Text } from '../../../components';
import { spacing } from '../../../theme';

const STEPS = ['community', 'gate', 'controller'] as const;

export function SetupProgress({
  step,
}: {
  step: (typeof STEPS)[number];
}): ReactElement {
  const { t } = useTranslation('community');
  const stepIndex = STEPS.indexOf(step);

  return (
    <View
      accessible
      aria-label={t('setup.progress', {
        stepNumber: stepIndex + 1,
        stepCount: STEPS.length,
      })}
      style={styles.steps}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={styles.step}>
          <Meter fraction={index <= stepIndex ? 1 : 0} />
          <Text
            variant="footnoteStrong"
            color={index === stepIndex ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {t(`setup.steps.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.sm },
  step: { flex: 1, gap: spacing.sm },
});
