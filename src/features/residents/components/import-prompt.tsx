import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '../../../components';

/** The next step for a community whose only member is its manager. */
export function ImportPrompt(): ReactElement {
  const { t } = useTranslation('residents');
  const router = useRouter();

  return (
    <ListGroup>
      <ListRow
        title={t('list.firstStepTitle')}
        subtitle={t('list.firstStepMessage')}
        leading={<IconTile icon="document-text-outline" tone="accent" />}
        hasChevron
        onPress={() => router.push('/residents/import')}
      />
    </ListGroup>
  );
}
