import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Schemas, useIsOffline } from '../../../api';
import { TextButton } from '../../../components';
import { EditResidentSheet } from './edit-resident-sheet';

/** The header's Edit button and its sheet. */
export function EditResidentAction({
  resident,
}: {
  resident: Schemas['Resident'];
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <TextButton
        label={t('edit')}
        isDisabled={isOffline}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <EditResidentSheet
          resident={resident}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
