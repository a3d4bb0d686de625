import { DAY_MS, MINUTE_MS } from './durations.js';

const MEBIBYTE = 1024 * 1024;
/** Format version, nonce and authentication tag of an encrypted object. */
const ENVELOPE_OVERHEAD_BYTES = 1 + 12 + 16;

export const MAX_JSON_BODY_BYTES = 2 * MEBIBYTE;
export const MAX_IMAGE_BYTES = 20 * MEBIBYTE;
export const MAX_ENCRYPTED_IMAGE_BYTES = MAX_IMAGE_BYTES + ENVELOPE_OVERHEAD_BYTES;
export const MAX_THUMBNAIL_BYTES = MEBIBYTE;
export const MAX_PDF_BYTES = 50 * MEBIBYTE;
export const MAX_PDF_PAGE_COUNT = 20;
export const MAX_PAGES_PER_ENTRY_DATE = 30;
/** In UTF-16 code units. */
export const MAX_PAGE_TEXT_LENGTH = 12_000;
/** In base64 characters. */
export const MAX_CIPHERTEXT_LENGTH = 512 * 1024;
export const MAX_LANGUAGE_COUNT = 10;
export const CHANGE_BATCH_SIZE = 100;
export const UNREFERENCED_BLOB_RETENTION_MS = 30 * DAY_MS;

export const HEADERS_TIMEOUT_MS = 30_000;
/** For receiving a whole request: `MAX_IMAGE_BYTES` arrives in time at 140 kbit/s. */
export const REQUEST_TIMEOUT_MS = 20 * MINUTE_MS;
/** For a request or response body of which no byte is transferred. */
export const STALL_TIMEOUT_MS = 60_000;
/** Above the 60 seconds for which common reverse proxies reuse an idle connection. */
export const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Below the 30 seconds after which common process supervisors send SIGKILL. */
export const DRAIN_TIMEOUT_MS = 25_000;
