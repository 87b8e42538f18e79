import { writeFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { createApiRouter } from '../src/api-router.js';
import { communityHeaderSchema, type AccessLevel } from '../src/http/access.js';
import type { Route } from '../src/http/add-route.js';
import { problemSchema, STATUS_BY_ERROR_CODE } from '../src/http/api-error.js';

const ACCESS_DESCRIPTIONS: Record<
  AccessLevel,
  { caller: string; securityScheme?: string }
> = {
  public: { caller: 'anyone' },
  user: { caller: 'a signed-in user', securityScheme: 'sessionToken' },
  member: { caller: 'an active member', securityScheme: 'sessionToken' },
  manager: { caller: 'an active manager', securityScheme: 'sessionToken' },
  controller: { caller: 'a controller', securityScheme: 'controllerSecret' },
  controllerSecret: {
    caller: 'a controller',
    securityScheme: 'controllerSecret',
  },
};

function describeRoute(route: Route): RouteConfig {
  const { caller, securityScheme } = ACCESS_DESCRIPTIONS[route.access];
  const isCommunityScoped =
    route.access === 'member' || route.access === 'manager';
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    description: `Caller: ${caller}.`,
    security: securityScheme ? [{ [securityScheme]: [] }] : [],
    request: {
      params: route.params,
      query: route.query,
      headers: isCommunityScoped ? communityHeaderSchema : undefined,
      body: describeRequestBody(route),
    },
    responses: { ...describeSuccess(route), default: describeErrors(route) },
  };
}

function describeRequestBody(route: Route): ZodRequestBody | undefined {
  if (route.binaryBodyLimitBytes) {
    return {
      required: true,
      description: `At most ${route.binaryBodyLimitBytes} bytes.`,
      content: {
        'application/octet-stream': {
          schema: { type: 'string', format: 'binary' },
        },
      },
    };
  }
  return (
    route.body && {
      required: true,
      content: { 'application/json': { schema: route.body } },
    }
  );
}

function describeSuccess(route: Route): Record<number, ResponseConfig> {
  if (route.streamedContentType) {
    return {
      200: {
        description: 'OK',
        content: {
          [route.streamedContentType]: { schema: { type: 'string' } },
        },
      },
    };
  }
  if (!route.response) {
    return { 204: { description: 'No Content' } };
  }
  const status = route.status ?? 200;
  return {
    [status]: {
      description: String(STATUS_CODES[status]),
      content: { 'application/json': { schema: route.response } },
    },
  };
}

function describeErrors({ errorCodes = [] }: Route): ResponseConfig {
  const ownErrors = errorCodes.map(
    (errorCode) => `${STATUS_BY_ERROR_CODE[errorCode]} ${errorCode}`,
  );
  return {
    description: ['An access or validation error', ...ownErrors].join('; '),
    content: { 'application/problem+json': { schema: problemSchema } },
  };
}

const registry = new OpenAPIRegistry();
for (const name of ['sessionToken', 'controllerSecret']) {
  registry.registerComponent('securitySchemes', name, {
    type: 'http',
    scheme: 'bearer',
  });
}
for (const route of createApiRouter().routes) {
  registry.registerPath(describeRoute(route));
}
const document = new OpenApiGeneratorV31(registry.definitions).generateDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Gatepost API', version: '1.0.0' },
  },
);
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
