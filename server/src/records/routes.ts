import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { ciphertextSchema, queryVersionSchema, versionSchema } from '../http/schemas.js';
import { changeListShape, cursorQuerySchema, listChanges } from '../sync/listChanges.js';
import { listChangedRecords, writeRecord } from './recordQueries.js';
import { recordKeySchema, recordSchema, serializeRecord } from './schemas.js';

export const recordRoutes = [
  defineRoute({
    method: 'get',
    path: '/records',
    summary: 'List the records changed since a cursor',
    access: 'session',
    query: cursorQuerySchema,
    response: z.object({ items: z.array(recordSchema), ...changeListShape }),
    errors: ['cursor_expired'],
    async handle({ session: { user }, query }, { database }) {
      const { rows, cursor, hasMore } = await listChanges(user, query.cursor, (after, limit) =>
        listChangedRecords(database, user.id, after, limit),
      );
      return { items: rows.map(serializeRecord), cursor, hasMore };
    },
  }),

  defineRoute({
    method: 'put',
    path: '/records/{kind}/{id}',
    summary: 'Create or replace an encrypted record; baseVersion is 0 for a new one',
    access: 'session',
    params: recordKeySchema,
    body: z.object({ baseVersion: versionSchema, ciphertext: ciphertextSchema }),
    response: recordSchema,
    errors: ['version_conflict'],
    async handle({ session, params, body }, { database }) {
      return serializeRecord(await writeRecord(database, session.user.id, { ...params, ...body }));
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/records/{kind}/{id}',
    summary: 'Replace a record with a tombstone',
    access: 'session',
    params: recordKeySchema,
    query: z.object({ baseVersion: queryVersionSchema }),
    response: recordSchema,
    errors: ['version_conflict'],
    async handle({ session, params, query }, { database }) {
      const write = { ...params, ...query, ciphertext: null };
      return serializeRecord(await writeRecord(database, session.user.id, write));
    },
  }),
];
