const MEBIBYTE = 1024 * 1024;

export const MAX_IMAGE_BYTES = 20 * MEBIBYTE;
export const MAX_PDF_BYTES = 50 * MEBIBYTE;
export const MAX_PDF_PAGE_COUNT = 20;
export const MAX_PAGES_PER_ENTRY_DATE = 30;
export const MAX_IMAGE_EDGE_PIXELS = 2560;
export const THUMBNAIL_EDGE_PIXELS = 320;
/** In UTF-16 code units. */
export const MAX_PAGE_TEXT_LENGTH = 12_000;
export const MAX_LANGUAGE_COUNT = 10;
export const MAX_IMAGE_CACHE_BYTES = 500 * MEBIBYTE;
export const EARLIEST_ENTRY_DATE = '1900-01-01';
export const MIN_DAYS_FOR_WEEKLY_REPORT = 2;
export const MIN_DAYS_FOR_MONTHLY_OVERVIEW = 5;
/** From this local hour of its date, a mirror no longer waits for failed or delayed pages. */
export const MIRROR_DEADLINE_HOUR = 21;
