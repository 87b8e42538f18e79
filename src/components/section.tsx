import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './text';
import { TextButton } from './text-button';

interface SectionLabelProps {
  title: string;
  /** Secondary text at the end of the label's line. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionLabel({
  title,
  detail,
  action,
}: SectionLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Text
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <TextButton size="compact" {...action} />
        </View>
      )}
    </View>
  );
}

interface SectionProps extends SectionLabelProps {
  /** Explanatory text below the content. */
  footer?: string;
  children: ReactNode;
}

/** A `SectionLabel` above its content. */
export function Section({
  footer,
  children,
  ...labelProps
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel {...labelProps} />
      {children}
      {footer ? (
        <Text variant="caption" color="textSecondary">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
  // The touch target extends past the label's line without making it taller.
  action: { marginVertical: -spacing.md },
});
