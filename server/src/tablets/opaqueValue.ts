import { deflateSync, inflateSync } from 'node:zlib';
import type { z } from 'zod';
import { ApiError } from '../http/errors.js';

const MAX_JSON_BYTES = 8 * 1024 * 1024;

/** Encodes state that the phone keeps for the server. It is not encrypted or signed. */
export function encodeOpaqueValue(value: object): string {
  return deflateSync(JSON.stringify(value)).toString('base64url');
}

/** Returns undefined unless `text` encodes a value that matches `schema`. */
export function decodeOpaqueValue<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null | undefined,
): z.output<Schema> | undefined {
  if (!text) return undefined;
  try {
    const json = inflateSync(Buffer.from(text, 'base64url'), { maxOutputLength: MAX_JSON_BYTES });
    return schema.parse(JSON.parse(json.toString()));
  } catch {
    return undefined;
  }
}

export function requireOpaqueValue<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
  fieldName: string,
): z.output<Schema> {
  const value = decodeOpaqueValue(schema, text);
  if (value !== undefined) return value;
  throw new ApiError('invalid_request', `${fieldName}: not a value that this source returned`);
}
