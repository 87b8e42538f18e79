import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getErrorMessage, useIsOffline } from '../../../api';
import {
  ConfirmSheet,
  type IconName,
  IconTile,
  ListRow,
} from '../../../components';

interface DestructiveRowProps {
  icon: IconName;
  /** The row's title, and the label of the confirming button. */
  label: string;
  question: string;
  consequences: string;
  /** The caller removes the row when this succeeds. */
  mutation: UseMutationResult<unknown, Error, void>;
}

/** A row that runs `mutation` after a confirmation. */
export function DestructiveRow({
  icon,
  label,
  question,
  consequences,
  mutation,
}: DestructiveRowProps): ReactElement {
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    mutation.reset();
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} tone="danger" />}
        title={label}
        titleColor="danger"
        isDisabled={isOffline}
        onPress={openSheet}
      />
      <ConfirmSheet
        isVisible={isSheetVisible && !mutation.isSuccess}
        title={question}
        message={consequences}
        confirmLabel={label}
        isBusy={mutation.isPending}
        error={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
