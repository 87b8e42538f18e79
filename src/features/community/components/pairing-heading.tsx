import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, IconTile, Text } from '../../../components';
import { spacing, type Tone } from '../../../theme';

interface PairingHeadingProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function PairingHeading({
  icon,
  tone = 'accent',
  title,
  message,
}: PairingHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={80} />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.md },
  icon: { alignSelf: 'center', marginBottom: spacing.md },
});
