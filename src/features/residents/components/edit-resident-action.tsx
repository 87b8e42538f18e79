import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Schemas, useIsOffline } from '../../../api';
import { Sheet, showToast, TextButton } from '../../../components';
import { useUpdateResident } from '../hooks/use-resident-mutations';
import { EditResidentForm } from './edit-resident-form';

/** The header's Edit button and its sheet. */
export function EditResidentAction({
  resident,
}: {
  resident: Schemas['Resident'];
}): ReactElement {
  const { t } = useTranslation(['residents', 'common']);
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const update = useUpdateResident(resident.id);

  function openSheet(): void {
    update.reset();
    setIsSheetVisible(true);
  }

  // The sheet stays open during the request, since it displays the error.
  function closeUnlessPending(): void {
    if (!update.isPending) {
      setIsSheetVisible(false);
    }
  }

  function handleSaved(): void {
    setIsSheetVisible(false);
    showToast({ tone: 'success', title: t('edit.saved') });
  }

  return (
    <>
      <TextButton
        label={t('common:edit')}
        isDisabled={isOffline}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('edit.title')}
        onClose={closeUnlessPending}
      >
        <EditResidentForm
          resident={resident}
          update={update}
          onSaved={handleSaved}
          onCancel={closeUnlessPending}
        />
      </Sheet>
    </>
  );
}
