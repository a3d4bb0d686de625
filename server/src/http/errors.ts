import { z } from 'zod';

/** For relay routes, 502, 503 and 504 mean that a retry can help, and 422 that it cannot. */
export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  account_deleted: 401,
  unauthorized: 401,
  entitlement_required: 402,
  not_found: 404,
  duplicate_page: 409,
  key_check_exists: 409,
  trial_used: 409,
  version_conflict: 409,
  code_invalid: 410,
  cursor_expired: 410,
  link_expired: 410,
  page_deleted: 410,
  body_too_large: 413,
  unsupported_media_type: 415,
  daily_page_limit: 422,
  image_unreadable: 422,
  model_refused: 422,
  model_request_rejected: 422,
  no_citation: 422,
  page_text_too_long: 422,
  pdf_empty: 422,
  pdf_password_protected: 422,
  pdf_too_complex: 422,
  pdf_too_many_pages: 422,
  pdf_unreadable: 422,
  source_account_locked: 422,
  source_code_invalid: 422,
  source_login_invalid: 422,
  source_unauthorized: 422,
  rate_limited: 429,
  internal_error: 500,
  model_reply_invalid: 502,
  source_protocol_changed: 502,
  database_unavailable: 503,
  mail_unavailable: 503,
  model_unavailable: 503,
  server_busy: 503,
  source_rate_limited: 503,
  source_unavailable: 503,
  model_timeout: 504,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)).meta({ id: 'ErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'ErrorResponse' });

/** An error that is sent to the client. `message` must not contain journal content. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}
