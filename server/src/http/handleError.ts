import type { NextFunction, Request, Response } from 'express';
import { isConnectionError } from '../database/connectionErrors.js';
import { MAX_JSON_BODY_BYTES } from '../limits.js';
import { ApiError, STATUS_BY_ERROR_CODE } from './errors.js';

/** Replaces Express's default handler, which prints errors; they can contain request data. */
export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const { code, message, retryAfterSeconds } = convertToApiError(error);
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  response.status(STATUS_BY_ERROR_CODE[code]).type('json').json({ code, message });
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser report a malformed request through a `status` property.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 413) {
    return new ApiError('body_too_large', `The body exceeds ${MAX_JSON_BODY_BYTES} bytes`);
  }
  if (status === 400 || status === 415) {
    return new ApiError('invalid_request', 'The URL or the JSON body is malformed');
  }
  if (isConnectionError(error)) {
    return new ApiError('database_unavailable', 'The database did not answer');
  }
  return new ApiError('internal_error', 'The request failed');
}
