export { expect } from '@playwright/test';

export { captureLayouts, captureThemes } from './capture.js';
export { SEEDED_MANAGER, SEEDED_RESIDENT, test } from './fixtures.js';
export { storeLongestNames } from './longest-names.js';
