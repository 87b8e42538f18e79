import type { ApiRouter } from '../../http/add-route.js';

export function addResidentPassRoutes(router: ApiRouter): void {
  void router;
}
