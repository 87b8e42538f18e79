import type { ApiRouter } from '../../http/add-route.js';

export function addHostedSignInRoutes(router: ApiRouter): void {
  void router;
}
