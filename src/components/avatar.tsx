import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Tone, tones, useTheme } from '../theme';
import { Icon } from './icon';
import { Text } from './text';

const avatarTones: Tone[] = ['accent', 'info', 'success', 'warning'];

/** The first letter or digit of the first two words that have one. */
function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarTones[checksum % avatarTones.length] ?? 'accent';
}

interface AvatarProps {
  name: string;
  /** Defaults to a tone derived from `name`. */
  tone?: Tone;
  size?: number;
}

export function Avatar({
  name,
  tone = getNameTone(name),
  size = 40,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      {initials ? (
        <Text
          variant="captionStrong"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
