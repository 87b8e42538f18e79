import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Meter, Text } from '../../../components';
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

const styles = StyleSheet.create({
  progress: {
    alignSelf: 'stretch',
    gap: spacing.md,
    marginTop: spacing.xl,
    marginHorizontal: spacing.xxl,
  },
});
