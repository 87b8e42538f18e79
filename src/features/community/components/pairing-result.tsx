import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import { useAnnouncement } from '../../../components';
import { PairingHeading } from './pairing-heading';

const CONNECTION_TIMEOUT_MS = 20_000;

const iconByState = {
  online: { icon: 'checkmark-circle-outline', tone: 'success' },
  waiting: { icon: 'hourglass-outline', tone: 'info' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
} as const;

/** Shows whether the controller that was just paired to `gate` has connected. */
export function PairingResult({
  gate,
}: {
  gate: Schemas['Gate'];
}): ReactElement {
  const { t } = useTranslation('community');
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), CONNECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const disconnectedState = hasTimedOut ? 'offline' : 'waiting';
  const state =
    gate.controller?.status === 'online' ? 'online' : disconnectedState;
  const title = t(`pair.${state}.title`);
  useAnnouncement(title);

  return (
    <PairingHeading
      {...iconByState[state]}
      title={title}
      message={t(`pair.${state}.message`, { gateName: gate.name })}
    />
  );
}
