import { sql } from 'drizzle-orm';
import { defineRoute } from '../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server and its database answer',
    access: 'public',
    async handle(_request, { database }) {
      await database.execute(sql`select 1`);
    },
  }),
];
