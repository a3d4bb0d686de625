import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from './errors.js';
import { bytesSchema, type Route } from './route.js';

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Longhand API', version: '1' },
  });
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, summary, params, query, body, response } = route;
  const successResponse: RouteConfig['responses'] = response
    ? { 200: { description: 'Success', content: describeContent(response) } }
    : { 204: { description: 'Success' } };
  return {
    method,
    path,
    summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    request: { params, query, body: body && { required: true, content: describeContent(body) } },
    responses: { ...successResponse, ...describeErrors(listErrorCodes(route)) },
  };
}

function describeContent(schema: z.ZodType): ZodContentObject {
  return schema === bytesSchema
    ? { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } }
    : { 'application/json': { schema } };
}

function listErrorCodes(route: Route): ErrorCode[] {
  const codes: ErrorCode[] = [...(route.errors ?? []), 'internal_error', 'database_unavailable'];
  if (route.params || route.query || route.body) codes.push('invalid_request');
  if (route.body) codes.push('body_too_large');
  if (route.body === bytesSchema) codes.push('unsupported_media_type');
  if (route.access !== 'public') codes.push('unauthorized', 'account_deleted');
  if (route.access === 'entitlement') codes.push('entitlement_required');
  if (route.isRelay) codes.push('server_busy');
  return codes;
}

function describeErrors(codes: ErrorCode[]): RouteConfig['responses'] {
  const statuses = new Set(codes.map((code) => STATUS_BY_ERROR_CODE[code]));
  return Object.fromEntries(
    [...statuses].map((status) => [
      status,
      {
        description: codes.filter((code) => STATUS_BY_ERROR_CODE[code] === status).join(', '),
        content: describeContent(errorResponseSchema),
      },
    ]),
  );
}
