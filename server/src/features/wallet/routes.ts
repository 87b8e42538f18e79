import type { ApiRouter } from '../../http/add-route.js';

export function addWalletRoutes(router: ApiRouter): void {
  void router;
}
