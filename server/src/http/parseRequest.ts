import { finished, Transform, type Readable } from 'node:stream';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { MAX_JSON_BODY_BYTES } from '../limits.js';
import { ApiError } from './errors.js';
import { bytesSchema, type Route } from './route.js';

const readJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES, inflate: false }));

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

export async function parseBody(
  route: Route,
  request: Request,
  response: Response,
): Promise<unknown> {
  if (!route.body) return undefined;
  if (route.body === bytesSchema) return createBodyStream(request, route);
  await readJsonBody(request, response);
  return parseInput(route.body, request.body);
}

/** `buffer` of node:stream/consumers copies through a Blob, which blocks the event loop for longer. */
export async function readBytes(body: Readable): Promise<Buffer> {
  return Buffer.concat((await body.toArray()) as Buffer[]);
}

function createBodyStream(request: Request, route: Route): Readable {
  const { minBodyBytes = 0, maxBodyBytes = 0 } = route;
  const createSizeError = (): ApiError =>
    new ApiError('body_too_large', `The body exceeds ${maxBodyBytes} bytes`);
  if (Number(request.headers['content-length']) > maxBodyBytes) throw createSizeError();
  if (request.is('application/octet-stream') === false) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be application/octet-stream');
  }

  let byteCount = 0;
  const bodyStream = new Transform({
    transform(chunk: Buffer, _encoding, callback): void {
      byteCount += chunk.length;
      callback(byteCount > maxBodyBytes ? createSizeError() : null, chunk);
    },
    flush(callback): void {
      const message = `The body has ${byteCount} bytes, expected at least ${minBodyBytes}`;
      callback(byteCount < minBodyBytes ? new ApiError('invalid_request', message) : null);
    },
  });
  // The handler receives the error when it reads. Draining keeps the socket usable for the response.
  bodyStream.on('error', () => request.resume());
  finished(request, (error) => error && bodyStream.destroy(error));
  return request.pipe(bodyStream);
}
