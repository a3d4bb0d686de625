import type { ApiErrorCode } from './api/types';

type LocalErrorCode =
  | 'file_empty'
  | 'file_unsupported'
  | 'image_missing'
  | 'image_too_large'
  | 'network_error'
  | 'pdf_too_large'
  | 'storage_full'
  | 'unknown_error'
  | 'unreadable_record'
  | 'upload_rejected';

export type ErrorCode = ApiErrorCode | LocalErrorCode;

/** The server refuses the request as it is, so repeating it cannot help. */
export const REJECTION_ERROR_CODES: ErrorCode[] = [
  'body_too_large',
  'invalid_request',
  'unsupported_media_type',
];

/** An expected failure. Screens choose their text by `code`; `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    /** Present when the server answered. */
    readonly response?: { status: number; retryAfterSeconds: number | null },
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown_error';
}
