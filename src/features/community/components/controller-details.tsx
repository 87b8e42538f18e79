import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import { ListGroup, ListRow } from '../../../components';
import { useLastSeen } from '../hooks/use-last-seen';
import { ControllerStatusPill } from './controller-status-pill';

export function ControllerDetails({
  controller,
}: Pick<Schemas['Gate'], 'controller'>): ReactElement {
  const { t } = useTranslation('community');
  const lastSeen = useLastSeen(controller);

  return (
    <ListGroup>
      <ListRow
        title={t('controller.status')}
        trailing={<ControllerStatusPill controller={controller} />}
      />
      {controller && (
        <ListRow
          title={t('controller.lastSeen')}
          value={lastSeen?.text ?? t('controller.neverSeen')}
        />
      )}
      {controller?.firmwareVersion ? (
        <ListRow
          title={t('controller.firmware')}
          value={controller.firmwareVersion}
        />
      ) : null}
    </ListGroup>
  );
}
