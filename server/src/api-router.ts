import { addAccountDeletionRoutes } from './features/account-deletion/routes.js';
import { addAuthRoutes } from './features/auth/routes.js';
import { addCommunityRoutes } from './features/communities/routes.js';
import { addControllerRoutes } from './features/controllers/routes.js';
import { addEventRoutes } from './features/events/routes.js';
import { addGateRoutes } from './features/gates/routes.js';
import { addHealthRoutes } from './features/health/routes.js';
import { addHostedSignInRoutes } from './features/hosted-sign-in/routes.js';
import { addMembershipRoutes } from './features/memberships/routes.js';
import { addPassRoutes } from './features/passes/routes.js';
import { addPushRoutes } from './features/push/routes.js';
import { addResidentPassRoutes } from './features/resident-passes/routes.js';
import { addScanRoutes } from './features/scans/routes.js';
import { addUsageRoutes } from './features/usage/routes.js';
import { addUserRoutes } from './features/users/routes.js';
import { addWalletRoutes } from './features/wallet/routes.js';
import type { ApiRouter } from './http/add-route.js';

/** Collects every API operation. Express matches routes in this order. */
export function createApiRouter(): ApiRouter {
  const router: ApiRouter = { routes: [] };
  addScanRoutes(router);
  addControllerRoutes(router);
  addGateRoutes(router);
  addPassRoutes(router);
  addEventRoutes(router);
  addAuthRoutes(router);
  addHostedSignInRoutes(router);
  addUserRoutes(router);
  addAccountDeletionRoutes(router);
  addPushRoutes(router);
  addResidentPassRoutes(router);
  addWalletRoutes(router);
  addCommunityRoutes(router);
  addMembershipRoutes(router);
  addUsageRoutes(router);
  addHealthRoutes(router);
  return router;
}
