import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface FieldErrorProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({
  message,
  style,
}: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);

  if (!message) {
    return null;
  }

  return (
    <View style={[styles.error, style]}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={16} color="danger" />
      </View>
      <Text
        role="alert"
        variant="caption"
        color="danger"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flexShrink: 1 },
});
