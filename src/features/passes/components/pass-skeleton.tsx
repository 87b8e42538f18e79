import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '../../../components';
import { minHeights, radii, spacing } from '../../../theme';
import { TicketPerforation } from './ticket-perforation';

const CODE_SIZE = 200;

function FactSkeleton(): ReactElement {
  return (
    <View style={styles.lines}>
      <SkeletonBlock width={48} height={12} />
      <SkeletonBlock width={72} height={14} />
      <SkeletonBlock width={60} height={14} />
    </View>
  );
}

export function PassSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <Card style={styles.ticket}>
        <View style={[styles.lines, styles.header]}>
          <SkeletonBlock width="55%" height={12} />
          <SkeletonBlock width="40%" height={22} />
        </View>
        <View style={styles.code}>
          <SkeletonBlock
            width={CODE_SIZE}
            height={CODE_SIZE}
            radius={radii.button}
          />
        </View>
        <TicketPerforation />
        <View style={styles.facts}>
          <FactSkeleton />
          <FactSkeleton />
          <FactSkeleton />
        </View>
      </Card>
      <SkeletonBlock height={minHeights.button} radius={radii.button} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  ticket: { padding: 0, borderRadius: radii.sheet },
  header: { padding: spacing.lg },
  lines: { gap: spacing.sm },
  code: { alignItems: 'center', paddingVertical: spacing.xl },
  facts: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
});
