import type { Handlers } from './handlers';

export const communityHandlers: Handlers = {
  'GET /gates': ({ gates }) => ({ items: gates, nextCursor: null }),
};
