import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Meter, Text, useAnnouncement } from '../../../components';
import { spacing } from '../../../theme';
import type { RosterImport } from '../hooks/use-roster-import';

export function ImportProgress({
  rosterImport,
}: {
  rosterImport: RosterImport;
}): ReactElement {
  const { t } = useTranslation('residents');
  const { status, processedCount, totalCount } = rosterImport;
  const hasFailed = status === 'error';
  const title = t(hasFailed ? 'import.pausedTitle' : 'import.sendingTitle');

  return (
    <EmptyState
      icon={hasFailed ? 'pause-outline' : 'paper-plane-outline'}
      tone={hasFailed ? 'warning' : 'accent'}
      title={title}
      message={t(hasFailed ? 'import.pausedMessage' : 'import.sendingMessage')}
    >
      <View style={styles.progress}>
        <Meter label={title} fraction={processedCount / totalCount} />
        <Text variant="captionStrong" align="center" isTabular>
          {t('import.progress', { processedCount, totalCount })}
        </Text>
      </View>
    </EmptyState>
  );
}

interface ImportResultProps {
  createdCount: number;
  skippedCount: number;
}

export function ImportResult({
  createdCount,
  skippedCount,
}: ImportResultProps): ReactElement {
  const { t } = useTranslation('residents');
  const title = t('import.doneTitle', { count: createdCount });
  useAnnouncement(title);

  return (
    <EmptyState
      icon="checkmark"
      tone="success"
      title={title}
      message={t('import.doneMessage')}
    >
      {skippedCount > 0 && (
        <Text color="textSecondary" align="center">
          {t('import.doneSkipped', { count: skippedCount })}
        </Text>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignSelf: 'stretch',
    gap: spacing.md,
    marginTop: spacing.xl,
    marginHorizontal: spacing.xxl,
  },
});
