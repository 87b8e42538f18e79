import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, Skeleton, SkeletonBlock } from '../../../components';
import { radii, spacing } from '../../../theme';

function SwitchRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.lines}>
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="75%" height={12} />
      </View>
      <SkeletonBlock width={51} height={31} radius={radii.full} />
    </View>
  );
}

export function SettingsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={74} radius={radii.card} />
      <View style={styles.label}>
        <SkeletonBlock width={120} height={12} />
      </View>
      <ListGroup>
        <SwitchRowSkeleton />
        <SwitchRowSkeleton />
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  label: { marginTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
});
