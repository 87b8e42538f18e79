import type { ApiRouter } from '../../http/add-route.js';

export function addMembershipRoutes(router: ApiRouter): void {
  void router;
}
