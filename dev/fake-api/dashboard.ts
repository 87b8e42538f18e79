import { encode } from 'base-64';

import type { Handlers } from './handlers';
import { createId } from './records';

export interface DashboardState {
  /** The TOTP key, base64. */
  residentSecret: string;
}

/** A stub file: an empty zip archive with the media type of a Wallet pass. */
export const FAKE_WALLET_URL =
  'data:application/vnd.apple.pkpass;base64,UEsFBgAAAAAAAAAAAAAAAAAAAAAAAA==';

function createSecret(): string {
  return encode(createId().slice(-20));
}

export function createDashboardState(): DashboardState {
  return { residentSecret: createSecret() };
}

export const dashboardHandlers: Handlers = {
  'POST /gates/{gateId}/open': ({ user, membership }, { params }) => ({
    id: createId(),
    gateId: params.gateId,
    userId: user.id,
    membershipId: membership.id,
    state: 'acked',
    createdAt: new Date().toISOString(),
    ackAt: new Date().toISOString(),
  }),
  'GET /me/resident-pass': ({ membership, residentSecret }) => ({
    membershipId: membership.id,
    secret: residentSecret,
    walletPlatform: 'none',
  }),
  'POST /me/resident-pass/regenerate': (state) => {
    state.residentSecret = createSecret();
    return {
      membershipId: state.membership.id,
      secret: state.residentSecret,
      walletPlatform: 'none',
    };
  },
  'POST /wallet/pass': () => ({ url: FAKE_WALLET_URL }),
};
