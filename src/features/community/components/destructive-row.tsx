import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useIsOffline } from '../../../api';
import {
  ConfirmSheet,
  type IconName,
  IconTile,
  ListRow,
  useConfirmation,
} from '../../../components';

interface DestructiveRowProps {
  icon: IconName;
  /** The row's title, and the label of the confirming button. */
  label: string;
  question: string;
  consequences: string;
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
  const { openSheet, sheetProps } = useConfirmation(mutation);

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
        {...sheetProps}
        title={question}
        message={consequences}
        confirmLabel={label}
      />
    </>
  );
}
