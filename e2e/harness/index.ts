export { expect } from '@playwright/test';

export { listSeriousViolations } from './accessibility.js';
export { getData } from './api.js';
export { createGuestPass, getPairingCode } from './community.js';
export { test } from './fixtures.js';
export { decodeQrCode } from './qr-code.js';
