import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconTile, ListGroup, ListRow } from '../../../components';

const INTRO_ROWS = [
  { key: 'columns', icon: 'mail-outline', tone: 'info' },
  { key: 'preview', icon: 'eye-outline', tone: 'warning' },
  { key: 'safe', icon: 'shield-checkmark-outline', tone: 'success' },
] as const;

export function ImportIntro(): ReactElement {
  const { t } = useTranslation('residents');

  return (
    <>
      <EmptyState
        icon="document-text-outline"
        title={t('import.introTitle')}
        message={t('import.introMessage')}
      />
      <ListGroup>
        {INTRO_ROWS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            title={t(`import.${key}Title`)}
            subtitle={t(`import.${key}Message`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </ListGroup>
    </>
  );
}
