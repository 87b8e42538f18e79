import type { QueryOf, Schemas } from '../../api';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

export type GateEvent = Schemas['GateEvent'];
export type EventType = GateEvent['type'];
export type EventFilters = Omit<QueryOf<'/events'>, 'cursor' | 'limit'>;

export const eventIcons: Record<EventType, { icon: IconName; tone: Tone }> = {
  guest_scan: { icon: 'ticket-outline', tone: 'success' },
  resident_scan: { icon: 'qr-code-outline', tone: 'info' },
  app_open: { icon: 'phone-portrait-outline', tone: 'accent' },
  denied_scan: { icon: 'close-circle-outline', tone: 'danger' },
  command_failed: { icon: 'alert-circle-outline', tone: 'warning' },
  manual: { icon: 'hand-left-outline', tone: 'neutral' },
};
