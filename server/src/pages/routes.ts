import { z } from 'zod';
import { bytesSchema, defineRoute, type Route } from '../http/route.js';
import { MAX_ENCRYPTED_IMAGE_BYTES, MAX_THUMBNAIL_BYTES } from '../limits.js';
import { changeListShape, cursorQuerySchema, listChanges } from '../sync/listChanges.js';
import { deletePage } from './deletePage.js';
import { downloadBlob, type BlobVariant } from './downloadBlob.js';
import { listChangedPages } from './pageQueries.js';
import {
  pageParamsSchema,
  pageSchema,
  pageUpdateSchema,
  serializePage,
  serializeTombstone,
  tombstoneSchema,
  uploadQuerySchema,
} from './schemas.js';
import { updatePage } from './updatePage.js';
import { uploadImage, uploadThumbnail } from './uploadPage.js';

function defineDownloadRoute(variant: BlobVariant): Route {
  return defineRoute({
    method: 'get',
    path: `/pages/{id}/${variant}`,
    summary: `Download a page's encrypted ${variant}`,
    access: 'session',
    params: pageParamsSchema,
    response: bytesSchema,
    errors: ['not_found', 'page_deleted'],
    handle: ({ session, params }, dependencies) =>
      downloadBlob(dependencies, session.user.id, params.id, variant),
  });
}

export const pageRoutes = [
  defineRoute({
    method: 'get',
    path: '/pages',
    summary: 'List the pages changed since a cursor',
    access: 'session',
    query: cursorQuerySchema,
    response: z.object({
      items: z.array(z.union([pageSchema, tombstoneSchema])),
      ...changeListShape,
    }),
    errors: ['cursor_expired'],
    async handle({ session: { user }, query }, { database }) {
      const { rows, cursor, hasMore } = await listChanges(user, query.cursor, (after, limit) =>
        listChangedPages(database, user.id, after, limit),
      );
      const items = rows.map((row) =>
        row.isDeleted ? serializeTombstone(row) : serializePage(row),
      );
      return { items, cursor, hasMore };
    },
  }),

  defineRoute({
    method: 'put',
    path: '/pages/{id}',
    summary: 'Create a page from an encrypted image, or replace its image',
    access: 'entitlement',
    params: pageParamsSchema,
    query: uploadQuerySchema,
    body: bytesSchema,
    minBodyBytes: 1,
    maxBodyBytes: MAX_ENCRYPTED_IMAGE_BYTES,
    response: pageSchema,
    errors: ['duplicate_page', 'version_conflict', 'page_deleted', 'daily_page_limit'],
    async handle({ session, params, query, body }, dependencies) {
      const upload = { userId: session.user.id, pageId: params.id, content: body };
      return serializePage(await uploadImage(dependencies, upload, query));
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/pages/{id}',
    summary: "Change a page's date, status or encrypted transcript",
    access: 'session',
    params: pageParamsSchema,
    body: pageUpdateSchema,
    response: pageSchema,
    errors: ['not_found', 'version_conflict', 'page_deleted', 'daily_page_limit'],
    async handle({ session, params, body }, { database }) {
      return serializePage(await updatePage(database, session.user.id, params.id, body));
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/pages/{id}',
    summary: 'Delete a page',
    access: 'session',
    params: pageParamsSchema,
    handle: ({ session, params }, dependencies) =>
      deletePage(dependencies, session.user.id, params.id),
  }),

  defineRoute({
    method: 'put',
    path: '/pages/{id}/thumbnail',
    summary: "Store a page's encrypted thumbnail",
    access: 'session',
    params: pageParamsSchema,
    body: bytesSchema,
    minBodyBytes: 1,
    maxBodyBytes: MAX_THUMBNAIL_BYTES,
    errors: ['not_found', 'page_deleted'],
    handle: ({ session, params, body }, dependencies) =>
      uploadThumbnail(dependencies, { userId: session.user.id, pageId: params.id, content: body }),
  }),

  defineDownloadRoute('image'),
  defineDownloadRoute('thumbnail'),
];
