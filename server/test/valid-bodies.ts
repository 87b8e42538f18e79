import { randomUUID } from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../src/clock.js';

const now = new Date().toISOString();
const passFields = {
  guestName: 'Maria Lopez',
  note: 'Blue car',
  startsAt: now,
  expiresAt: addMilliseconds(new Date(), HOUR_MS).toISOString(),
  maxUses: 2,
  schedule: { weekdays: [1], startTime: '08:00', endTime: '12:00' },
};
const gateFields = { name: 'North gate', openSeconds: 5 };
const inviteFields = { email: 'sam@example.org', unit: '7', name: 'Sam Patel' };

/** For each operation that takes JSON, a body that passes its schema and sets every field. */
export const validBodies: Record<string, object> = {
  acknowledgeCommand: {
    commandId: randomUUID(),
    state: 'acked',
    acknowledgementId: randomUUID(),
  },
  countUsageEvent: { eventName: 'app_opened' },
  createCommunity: {
    id: randomUUID(),
    name: 'Oak Hill',
    timezone: 'UTC',
    unit: '1',
  },
  createGate: { ...gateFields, id: randomUUID() },
  createGuestPass: { ...passFields, id: randomUUID() },
  createInvite: { ...inviteFields, role: 'resident' },
  createInviteBatch: { invites: [inviteFields] },
  createWalletLink: { platform: 'apple' },
  exchangeAuthorizationCode: {
    authorizationCode: 'code',
    codeVerifier: 'a'.repeat(43),
  },
  lookUpGuestPass: { token: 'A'.repeat(32) },
  openGate: { requestedAt: now },
  pairController: { gateId: randomUUID(), pairingCode: 'ABCD2345' },
  registerController: { firmwareVersion: '1.0.0' },
  registerPushDevice: { expoToken: 'device-token', platform: 'ios' },
  reportEvents: {
    events: [
      { id: 'event-1', type: 'command_failed', at: now, reason: 'relay' },
    ],
  },
  requestSignInCode: { email: 'sam@example.org' },
  updateCommunity: {
    name: 'Oak Hill',
    timezone: 'UTC',
    defaultPassHours: 24,
    maxPassUses: 50,
    residentsSeeAll: true,
  },
  updateGate: gateFields,
  updateGuestPass: passFields,
  updateNotificationPreferences: {
    ownOpens: true,
    guestEntries: true,
    allEvents: false,
  },
  updateResident: { role: 'resident', unit: '7' },
  updateUser: { name: 'Sam Patel', phone: '555 0100' },
  validateScan: { qrPayload: 'G.UNKNOWN', scanId: 'scan-1' },
  verifySignInCode: { email: 'sam@example.org', signInCode: '123456' },
};
