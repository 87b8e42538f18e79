import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone, tones, useTheme } from '../theme';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

/** Below this window height, the full illustration would push the action out of view. */
const MIN_HEIGHT_FOR_FULL_SIZE = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isBusy?: boolean };
  children?: ReactNode;
}

/** Centers an icon, a heading and a message in the space that its parent has left. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_SIZE;

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View
        style={isCompact ? styles.compactIllustration : styles.illustration}
      >
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.halo,
            isCompact && styles.compactHalo,
            { backgroundColor: colors[tones[tone].background] },
          ]}
        />
        <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 88} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button variant="secondary" {...action} style={styles.action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  compactContainer: { paddingVertical: spacing.sm },
  illustration: { marginBottom: spacing.md, padding: spacing.md },
  compactIllustration: { padding: spacing.sm },
  halo: { borderRadius: 38, opacity: 0.45 },
  compactHalo: { borderRadius: 25 },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: spacing.md },
});
