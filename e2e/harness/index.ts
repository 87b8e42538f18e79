export { expect } from '@playwright/test';

export { getData } from './api.js';
export { createGuestPass, getPairingCode } from './community.js';
export { test } from './fixtures.js';
export { decodeQrCode } from './qr-code.js';
