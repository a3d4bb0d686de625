import { z } from 'zod';
import { MAX_CIPHERTEXT_LENGTH, MAX_LANGUAGE_COUNT } from '../limits.js';

const EARLIEST_DATE = '1900-01-01';

function isSupportedDate(isoText: string): boolean {
  return isoText >= EARLIEST_DATE;
}

export const idSchema = z.guid();
export const dateSchema = z.iso
  .date()
  .refine(isSupportedDate, `expected ${EARLIEST_DATE} or later`);
export const dateTimeSchema = z.iso
  .datetime()
  .refine(isSupportedDate, `expected ${EARLIEST_DATE} or later`);
export const versionSchema = z.int().min(0);
export const queryVersionSchema = z.coerce.number().pipe(versionSchema).meta({ type: 'integer' });
export const ciphertextSchema = z.string().min(1).max(MAX_CIPHERTEXT_LENGTH).pipe(z.base64());
/** A BCP 47 tag such as `en` or `zh-Hant`. */
export const languageSchema = z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/);
export const languageListSchema = z.array(languageSchema).min(1).max(MAX_LANGUAGE_COUNT);
