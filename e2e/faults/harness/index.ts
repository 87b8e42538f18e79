export { createApi } from '../../harness/api.js';
export { createGuestPass, expect, getData } from '../../harness/index.js';
export { isHealthy } from '../../harness/server-process.js';
export { test } from './fixtures.js';
export { Load } from './load.js';
export {
  countPassUses,
  createScanSender,
  getControllerStatus,
  inviteResident,
  listCommandStates,
  openGate,
} from './requests.js';
