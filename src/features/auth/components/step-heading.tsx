import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { maxFontScales, spacing } from '../../../theme';

interface StepHeadingProps {
  title: string;
  children: ReactNode;
}

export function StepHeading({
  title,
  children,
}: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={maxFontScales.screenTitle}
      >
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
