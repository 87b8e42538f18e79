import type { ApiRouter } from '../../http/add-route.js';

export function addEventExportRoutes(router: ApiRouter): void {
  void router;
}
