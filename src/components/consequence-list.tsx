import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

export interface Consequence {
  icon: IconName;
  text: string;
}

/** The effects of an action, for its `ConfirmSheet`. */
export function ConsequenceList({
  consequences,
}: {
  consequences: Consequence[];
}): ReactElement {
  return (
    <>
      {consequences.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <IconTile icon={icon} size={36} />
          <Text variant="caption" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
