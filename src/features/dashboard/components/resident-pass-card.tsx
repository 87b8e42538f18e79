import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, useIsOffline } from '../../../api';
import {
  Card,
  IconTile,
  ListGroup,
  ListRow,
  Skeleton,
  SkeletonBlock,
  TextButton,
} from '../../../components';
import { minHeights, radii, spacing } from '../../../theme';
import { useResidentSecret } from '../hooks/use-resident-secret';
import { CODE_SIZE, type FullScreenProps, ResidentCode } from './resident-code';

export function ResidentPassCard(props: FullScreenProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const isOffline = useIsOffline();
  const { secret, isLoading, error, refetch } = useResidentSecret();

  if (secret || isLoading) {
    return (
      <Card>
        {secret ? (
          <ResidentCode secret={secret} {...props} />
        ) : (
          <CodeSkeleton />
        )}
      </Card>
    );
  }

  return (
    <ListGroup>
      <ListRow
        leading={
          <IconTile
            icon="qr-code-outline"
            tone={isOffline ? 'warning' : 'danger'}
          />
        }
        title={t(isOffline ? 'pass.title' : 'pass.loadFailed')}
        subtitle={
          isOffline ? t('pass.needsConnection') : getErrorMessage(error)
        }
        trailing={
          !isOffline && (
            <TextButton
              label={t('common:retry')}
              size="compact"
              onPress={() => void refetch()}
            />
          )
        }
      />
    </ListGroup>
  );
}

function CodeSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock
        width={CODE_SIZE}
        height={CODE_SIZE}
        radius={radii.button}
      />
      <View style={styles.details}>
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="55%" height={12} />
        <View style={styles.button}>
          <SkeletonBlock
            height={minHeights.touchTarget}
            radius={radii.button}
          />
        </View>
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', gap: spacing.lg },
  details: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
  button: { marginTop: 'auto' },
});
