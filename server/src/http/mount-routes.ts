import { promisify } from 'node:util';
import express, { type Express, type RequestHandler } from 'express';
import type { Context } from '../dependencies.js';
import { authorizeRequest } from './access.js';
import type { ApiRouter, Route } from './add-route.js';
import { parseInput } from './api-error.js';

const JSON_BODY_LIMIT_BYTES = 256 * 1024;

export function mountRoutes(
  app: Express,
  router: ApiRouter,
  context: Context,
): void {
  for (const route of router.routes) {
    app[route.method](route.path, createRequestHandler(route, context));
  }
}

function createRequestHandler(route: Route, context: Context): RequestHandler {
  const readBody = promisify(
    route.binaryBodyLimitBytes
      ? express.raw({ limit: route.binaryBodyLimitBytes, type: () => true })
      : express.json({ limit: JSON_BODY_LIMIT_BYTES }),
  );

  return async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    // Access is checked first, so that a refused caller's body is never buffered.
    const caller = await authorizeRequest(context, route.access, request);
    await readBody(request, response);
    const result = await route.handler({
      ...caller,
      context,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      request,
      response,
    } as never);

    if (route.response) {
      response.status(route.status ?? 200).json(result);
    } else if (!route.streamedContentType) {
      response.status(204).end();
    }
  };
}
