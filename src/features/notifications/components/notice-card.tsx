import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, type IconName, IconTile, Text } from '../../../components';
import { spacing, type Tone, useIsLargeText } from '../../../theme';

interface NoticeCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Buttons below the text. */
  children?: ReactNode;
}

export function NoticeCard({
  icon,
  tone,
  title,
  message,
  children,
}: NoticeCardProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.columns]}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  texts: { flexShrink: 1, gap: 2 },
});
