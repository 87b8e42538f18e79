import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../api';
import {
  Button,
  ConfirmSheet,
  Section,
  showToast,
  useConfirmation,
} from '../../../components';
import { useRegenerateResidentPass } from '../hooks/use-regenerate-resident-pass';

export function RegenerateSection(): ReactElement {
  const { t } = useTranslation('dashboard');
  const isOffline = useIsOffline();
  const regeneration = useRegenerateResidentPass();
  const { openSheet, sheetProps } = useConfirmation(regeneration, () =>
    showToast({
      tone: 'success',
      title: t('regenerate.doneTitle'),
      message: t('regenerate.doneMessage'),
    }),
  );

  return (
    <Section
      title={t('regenerate.section')}
      footer={t('regenerate.explanation')}
    >
      <Button
        label={t('regenerate.action')}
        icon="refresh"
        variant="dangerOutline"
        isDisabled={isOffline}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t('regenerate.confirmTitle')}
        message={t('regenerate.confirmMessage')}
        confirmLabel={t('regenerate.confirm')}
      />
    </Section>
  );
}
