import type { ApiRouter } from '../../http/add-route.js';

export function addPushRoutes(router: ApiRouter): void {
  void router;
}
