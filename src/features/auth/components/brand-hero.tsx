import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Logo, Text } from '../../../components';
import {
  maxFontScales,
  spacing,
  useIsLargeText,
  useTheme,
} from '../../../theme';

const LOGO_SIZE = 84;
const GLOW_SIZE = 560;
const GLOW_OFFSET = (LOGO_SIZE - GLOW_SIZE) / 2;

export function BrandHero(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const glowOpacity = isDark ? 0.3 : 0.16;

  return (
    <View style={styles.hero}>
      <View style={styles.logo}>
        <View aria-hidden style={styles.glow}>
          <Svg width={GLOW_SIZE} height={GLOW_SIZE} viewBox="0 0 2 2">
            <Defs>
              <RadialGradient id="brandGlow">
                <Stop
                  offset={0}
                  stopColor={colors.brand}
                  stopOpacity={glowOpacity}
                />
                <Stop
                  offset={0.55}
                  stopColor={colors.brand}
                  stopOpacity={glowOpacity / 3}
                />
                <Stop offset={1} stopColor={colors.brand} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Circle cx={1} cy={1} r={1} fill="url(#brandGlow)" />
          </Svg>
        </View>
        <View>
          <Logo size={LOGO_SIZE} />
        </View>
      </View>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={maxFontScales.screenTitle}
        style={styles.name}
      >
        {t('common:appName')}
      </Text>
      <Text
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={maxFontScales.screenTitle}
        style={!isLargeText && styles.tagline}
      >
        {t('signIn.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
  logo: { marginBottom: spacing.lg },
  glow: {
    position: 'absolute',
    top: GLOW_OFFSET,
    left: GLOW_OFFSET,
    pointerEvents: 'none',
  },
  name: { fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  tagline: { maxWidth: 250 },
});
