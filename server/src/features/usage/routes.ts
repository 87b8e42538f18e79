import type { ApiRouter } from '../../http/add-route.js';

export function addUsageRoutes(router: ApiRouter): void {
  void router;
}
