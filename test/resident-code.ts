import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import type { FakeApi } from '../dev/fake-api';
import { computeTotp, TOTP_STEP_MS } from '../src/features/dashboard/totp';

export function getShownPayload(): string {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

/** The payload for the server's secret and the server's time. */
export function getCurrentPayload({ state }: FakeApi): string {
  const step = Math.floor((Date.now() + state.clockOffsetMs) / TOTP_STEP_MS);
  return `R.${state.membership.id}.${computeTotp(state.residentSecret, step)}`;
}
