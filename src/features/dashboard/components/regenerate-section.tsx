import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '../../../api';
import { Button, ConfirmSheet, Section, showToast } from '../../../components';
import { useServices } from '../../../services';
import { useRegenerateResidentPass } from '../hooks/use-resident-secret';

export function RegenerateSection(): ReactElement {
  const { t } = useTranslation('dashboard');
  const isOffline = useIsOffline();
  const { haptics } = useServices();
  const regeneration = useRegenerateResidentPass();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    regeneration.reset();
    setIsSheetVisible(true);
  }

  function reportSuccess(): void {
    setIsSheetVisible(false);
    haptics.play('success');
    showToast({
      tone: 'success',
      title: t('regenerate.doneTitle'),
      message: t('regenerate.doneMessage'),
    });
  }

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
        isVisible={isSheetVisible}
        title={t('regenerate.confirmTitle')}
        message={t('regenerate.confirmMessage')}
        confirmLabel={t('regenerate.confirm')}
        isBusy={regeneration.isPending}
        error={
          regeneration.isError ? getErrorMessage(regeneration.error) : undefined
        }
        onConfirm={() =>
          regeneration.mutate(undefined, { onSuccess: reportSuccess })
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </Section>
  );
}
