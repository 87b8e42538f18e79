import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Schemas, useIsOffline } from '../../../api';
import { Pill } from '../../../components';

const toneByStatus = {
  online: 'success',
  offline: 'danger',
  unpaired: 'warning',
  unknown: 'neutral',
} as const;

interface ControllerStatusPillProps {
  controller: Schemas['Gate']['controller'];
}

/** While the phone is offline, a cached status is shown as unknown. */
export function ControllerStatusPill({
  controller,
}: ControllerStatusPillProps): ReactElement {
  const { t } = useTranslation('community');
  const status = useIsOffline()
    ? 'unknown'
    : (controller?.status ?? 'unpaired');

  return (
    <Pill label={t(`controllerStatus.${status}`)} tone={toneByStatus[status]} />
  );
}
