import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Text, useAnnouncement } from '../../../components';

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
