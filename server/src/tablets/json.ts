import type { z } from 'zod';

/** Matches a string, so that digits inside one are skipped, or a number. */
const JSON_TOKEN_PATTERN = /"[^"\\]*(?:\\.[^"\\]*)*"?|[-\d][\d.eE+-]*/g;

/**
 * Returns undefined unless `text` is JSON that matches `schema`. An integer of 16 digits or more
 * is read as a string, since Supernote's ids exceed 2^53.
 */
export function parseJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
): z.output<Schema> | undefined {
  try {
    const losslessText = text.replace(JSON_TOKEN_PATTERN, (token) =>
      /^\d{16,}$/.test(token) ? `"${token}"` : token,
    );
    return schema.parse(JSON.parse(losslessText));
  } catch {
    return undefined;
  }
}
