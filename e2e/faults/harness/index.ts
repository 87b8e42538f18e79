export { createApi } from '../../harness/api.js';
export { createGuestPass, expect, getData } from '../../harness/index.js';
export { isHealthy } from '../../harness/server-process.js';
export { test } from './fixtures.js';
export { LoadGenerator } from './load-generator.js';
export {
  countPassUses,
  createScanSender,
  getControllerStatus,
  inviteResident,
  listCommandStates,
  openGate,
  startPendingOpen,
} from './requests.js';
