import { z } from 'zod';
import { PAGE_STATUSES, SOURCE_KINDS, type PageRow } from '../database/schema.js';
import {
  ciphertextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  queryVersionSchema,
  versionSchema,
} from '../http/schemas.js';

const statusSchema = z.enum(PAGE_STATUSES).meta({ id: 'PageStatus' });
const errorCodeSchema = z.string().regex(/^[a-z_]{1,64}$/);

const metadataSchema = z.object({
  entryDate: dateSchema,
  contentHash: z.string().regex(/^[0-9a-f]{64}$/),
  sourceKind: z.enum(SOURCE_KINDS),
  createdAt: dateTimeSchema,
});

export const pageParamsSchema = z.object({ id: idSchema });

export const uploadQuerySchema = metadataSchema.extend({
  baseVersion: queryVersionSchema.optional(),
});

export const pageUpdateSchema = z
  .object({
    entryDate: dateSchema,
    status: statusSchema,
    errorCode: errorCodeSchema.nullable(),
    transcript: ciphertextSchema,
    baseVersion: versionSchema,
  })
  .partial()
  .refine((update) => update.transcript === undefined || update.baseVersion !== undefined, {
    path: ['baseVersion'],
    message: 'required with transcript',
  });

export const pageSchema = metadataSchema
  .extend({
    id: idSchema,
    isDeleted: z.literal(false),
    changeNumber: z.int().describe('Of two copies of a page, the later has the greater number'),
    version: versionSchema,
    status: statusSchema,
    errorCode: errorCodeSchema.nullable(),
    transcript: z.string().nullable(),
  })
  .meta({ id: 'Page' });

export const tombstoneSchema = z
  .object({ id: idSchema, isDeleted: z.literal(true) })
  .meta({ id: 'PageTombstone' });

export type UploadQuery = z.output<typeof uploadQuerySchema>;
export type PageUpdate = z.output<typeof pageUpdateSchema>;

/** Parsing drops the blob keys, and proves that `row` is not a tombstone. */
export function serializePage(row: PageRow): z.output<typeof pageSchema> {
  return pageSchema.parse({ ...row, createdAt: row.createdAt?.toISOString() });
}

export function serializeTombstone({ id }: PageRow): z.output<typeof tombstoneSchema> {
  return { id, isDeleted: true };
}
