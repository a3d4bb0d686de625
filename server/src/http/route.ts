import { Readable } from 'node:stream';
import { z } from 'zod';
import type { Session } from '../auth/sessions.js';
import type { Dependencies } from '../dependencies.js';
import type { ErrorCode } from './errors.js';

/** `entitlement` requires a session and a live entitlement. */
type Access = 'public' | 'session' | 'entitlement';

/** Marks a request or response body as a stream of `application/octet-stream`. */
export const bytesSchema = z.instanceof(Readable);

interface RouteRequest<RouteAccess extends Access, Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  session: RouteAccess extends 'public' ? undefined : Session;
  clientAddress: string;
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
}

/** One definition gives a route its validation, its handler's types and its OpenAPI entry. */
export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/pages/{id}`. */
  path: string;
  summary: string;
  access: RouteAccess;
  /** Counts the request against `MAX_CONCURRENT_RELAY_REQUESTS`, and streams its JSON response. */
  isRelay?: boolean;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Required when `body` is `bytesSchema`. */
  maxBodyBytes?: number;
  minBodyBytes?: number;
  /** A route without a response schema answers 204. */
  response?: Output;
  /** The codes that `handle` throws. */
  errors?: ErrorCode[];
  handle(
    request: RouteRequest<RouteAccess, z.output<Params>, z.output<Query>, z.output<Body>>,
    dependencies: Dependencies,
  ): Promise<z.output<Output>> | z.output<Output>;
}

/** Infers the handler's types from the schemas of `route`. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Output extends z.ZodType = z.ZodVoid,
>(route: Route<RouteAccess, Params, Query, Body, Output>): Route {
  return route;
}
