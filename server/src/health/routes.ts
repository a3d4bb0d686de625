import { sql } from 'drizzle-orm';
import { ApiError } from '../http/errors.js';
import { defineRoute } from '../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    errors: ['database_unavailable'],
    async handle(_request, { database }) {
      await database.execute(sql`select 1`).catch(() => {
        throw new ApiError('database_unavailable', 'The database did not answer');
      });
    },
  }),
];
