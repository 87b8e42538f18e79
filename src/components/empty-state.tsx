import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, tones, useTheme } from '../theme';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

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

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.halo,
            { backgroundColor: colors[tones[tone].background] },
          ]}
        />
        <IconTile icon={icon} tone={tone} size={88} />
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
  illustration: { marginBottom: spacing.md, padding: spacing.md },
  halo: { borderRadius: 38, opacity: 0.45 },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: spacing.md },
});
