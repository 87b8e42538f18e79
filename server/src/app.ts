import express, { type Express } from 'express';
import { createApiRouter } from './api-router.js';
import type { Context } from './dependencies.js';
import {
  createErrorHandler,
  rejectUnknownRoute,
} from './http/error-handler.js';
import { mountRoutes } from './http/mount-routes.js';
import { createPageRouter } from './pages/routes.js';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustProxyHops);
  app.disable('etag');
  app.disable('x-powered-by');

  mountRoutes(app, createApiRouter(), context);
  app.use(createPageRouter(context));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
