import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Pill, useAnnouncement } from '../../../components';
import { spacing } from '../../../theme';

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
        <View style={styles.skippedCount}>
          <Pill
            label={t('import.doneSkipped', { count: skippedCount })}
            tone="neutral"
          />
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ skippedCount: { marginTop: spacing.sm } });
