import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '../../../components';
import { useMembership } from '../../../session';
import {
  formatDateWithYear,
  formatTimeWithSeconds,
  formatTimeZoneName,
  formatWeekday,
} from '../../../time';
import type { GateEvent } from '../gate-event';

/** The reasons that the server sets; any other is the controller's own text. */
const SERVER_FAILURE_REASONS = ['timed_out', 'controller_error'];

export function EventFacts({ event }: { event: GateEvent }): ReactElement {
  const { t } = useTranslation('activity');
  const { timezone } = useMembership().community;
  const { at, type, reason, remainingUses } = event;
  const isFailure = type === 'command_failed';
  const timeZoneName = formatTimeZoneName(timezone, new Date(at));

  return (
    <Section
      title={t('detail.details')}
      footer={t('detail.timeZone', { timeZone: timeZoneName })}
    >
      <ListGroup>
        <ListRow title={t('detail.gate')} value={event.gateName} />
        <ListRow
          title={t('detail.date')}
          value={`${formatWeekday(at, timezone)}, ${formatDateWithYear(at, timezone)}`}
        />
        <ListRow
          title={t('detail.time')}
          value={formatTimeWithSeconds(at, timezone)}
        />
        {!isFailure && (
          <ListRow
            title={t('detail.method')}
            value={t(`detail.methods.${type}`)}
          />
        )}
        {remainingUses !== null && (
          <ListRow
            title={t('detail.remainingUses')}
            value={String(remainingUses)}
          />
        )}
        {isFailure && reason && !SERVER_FAILURE_REASONS.includes(reason) && (
          <ListRow title={t('detail.controllerMessage')} value={reason} />
        )}
      </ListGroup>
    </Section>
  );
}
