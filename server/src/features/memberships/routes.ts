import type { ApiRouter } from '../../http/add-route.js';
import { addInviteRoutes } from './invite-routes.js';
import { addResidentRoutes } from './resident-routes.js';

export function addMembershipRoutes(router: ApiRouter): void {
  addInviteRoutes(router);
  addResidentRoutes(router);
}
