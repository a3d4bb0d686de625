import { APIError } from 'openai';
import { ApiError, type ErrorCode } from '../http/errors.js';

export const MODEL_ERROR_CODES: ErrorCode[] = [
  'model_refused',
  'model_request_rejected',
  'model_reply_invalid',
  'model_unavailable',
  'model_timeout',
];

const CONTENT_FILTER_CODES = ['content_filter', 'content_policy_violation'];
const RETRYABLE_CLIENT_STATUSES = [408, 409, 429];

/** Discards the model server's status and message, since the message can repeat the request. */
export function convertModelError(error: unknown): ApiError {
  if (error instanceof SyntaxError) {
    return new ApiError('model_reply_invalid', 'The response body of the model is not JSON');
  }
  if (error instanceof APIError) {
    if (CONTENT_FILTER_CODES.includes(error.code ?? '')) {
      return new ApiError('model_refused', 'The content filter of the model refused the request');
    }
    // `insufficient_quota` has status 429, but waiting does not clear it.
    if (error.code === 'insufficient_quota' || isPermanentStatus(Number(error.status))) {
      return new ApiError('model_request_rejected', 'The model server rejected the request');
    }
  }
  return new ApiError('model_unavailable', 'The model server is unreachable or overloaded');
}

function isPermanentStatus(status: number): boolean {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
