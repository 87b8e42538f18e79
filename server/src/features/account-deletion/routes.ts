import type { ApiRouter } from '../../http/add-route.js';

export function addAccountDeletionRoutes(router: ApiRouter): void {
  void router;
}
