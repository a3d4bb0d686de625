import { sql } from 'drizzle-orm';
import type { Database } from '../database/client.js';
import { users } from '../database/schema.js';

/**
 * Makes every phone list from the start, and returns the number of users. A restored backup also
 * sets the change counters back; raising them to the epoch keeps later writes above every
 * `changeNumber` that a phone has seen.
 */
export async function expireCursors(database: Database, currentTime: Date): Promise<number> {
  const cursorEpoch = sql`greatest(${users.cursorEpoch} + 1, ${currentTime.getTime()})`;
  const { rowCount } = await database
    .update(users)
    .set({ cursorEpoch, changeCounter: sql`greatest(${users.changeCounter}, ${cursorEpoch})` });
  return rowCount ?? 0;
}
