import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components';
import { radii, spacing } from '../../../theme';

export function ResidentSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={80} height={80} radius={radii.full} />
      <SkeletonBlock width="45%" height={22} />
      <SkeletonBlock width="35%" height={16} />
      <SkeletonBlock width={72} height={24} radius={radii.full} />
      <SkeletonBlock height={44} radius={radii.input} />
      <SkeletonBlock height={200} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.md },
});
