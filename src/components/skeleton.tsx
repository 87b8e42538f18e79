import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '../theme';
import { ListGroup } from './list-group';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its `SkeletonBlock` children and labels them as loading. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
      );
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = 6,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.block, { width, height, borderRadius: radius }]} />
  );
}

export function ListSkeleton({
  rowCount = 5,
}: {
  rowCount?: number;
}): ReactElement {
  const styles = useStyles();

  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={radii.input} />
            <View style={styles.lines}>
              <SkeletonBlock
                width={index % 2 === 0 ? '55%' : '40%'}
                height={14}
              />
              <SkeletonBlock width="70%" height={12} />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.border },
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
