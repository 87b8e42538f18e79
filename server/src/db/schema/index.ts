export * from './accounts.js';
export * from './communities.js';
export * from './counters.js';
export * from './events.js';
export * from './gates.js';
export * from './passes.js';
export * from './push.js';
