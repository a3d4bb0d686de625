export const NOTEBOOK_ERROR_CODES = [
  'file_unreadable',
  'file_unsupported',
  'file_too_large',
] as const;

export type NotebookErrorCode = (typeof NOTEBOOK_ERROR_CODES)[number];

/** A fault of one notebook or page file, which a retry cannot fix. */
export class NotebookError extends Error {
  constructor(
    message: string,
    readonly code: NotebookErrorCode = 'file_unreadable',
  ) {
    super(message);
    this.name = 'NotebookError';
  }
}
