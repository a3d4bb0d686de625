import { z } from 'zod';
import { RECORD_KINDS, type RecordRow } from '../database/schema.js';
import { dateSchema, versionSchema } from '../http/schemas.js';

const MONDAY_INDEX = 1;

const kindSchema = z.enum(RECORD_KINDS);

const ID_SCHEMA_BY_KIND = {
  dailyMirror: dateSchema,
  weeklyReport: dateSchema.refine((date) => new Date(date).getUTCDay() === MONDAY_INDEX),
  monthlyOverview: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  source: z.enum(['remarkable', 'supernote']),
};

export const recordKeySchema = z
  .object({ kind: kindSchema, id: z.string() })
  .refine(({ kind, id }) => ID_SCHEMA_BY_KIND[kind].safeParse(id).success, {
    path: ['id'],
    message: 'expected the date, Monday, month or tablet kind that the record kind requires',
  });

export const recordSchema = z
  .object({
    kind: kindSchema,
    id: z.string(),
    version: versionSchema,
    isDeleted: z.boolean(),
    ciphertext: z.string().nullable(),
  })
  .meta({ id: 'EncryptedRecord' });

export type RecordKey = z.output<typeof recordKeySchema>;

export function serializeRecord(row: RecordRow): z.output<typeof recordSchema> {
  const { kind, id, version, ciphertext } = row;
  return { kind, id, version, isDeleted: ciphertext === null, ciphertext };
}
