import { z } from 'zod';
import type { UserRow } from '../database/schema.js';
import { ApiError } from '../http/errors.js';
import { CHANGE_BATCH_SIZE } from '../limits.js';

/** A cursor is `<cursorEpoch>.<changeNumber>`. An empty or missing one selects every row. */
export const cursorQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^(\d{1,15}\.\d{1,15})?$/)
    .optional(),
});

export const changeListShape = { cursor: z.string(), hasMore: z.boolean() };

interface ChangeList<Row> {
  rows: Row[];
  cursor: string;
  hasMore: boolean;
}

/** Returns one batch of the rows written after `cursor`. `selectRows` orders by `changeNumber`. */
export async function listChanges<Row extends { changeNumber: number }>(
  user: UserRow,
  cursor: string | undefined,
  selectRows: (afterChangeNumber: number, limit: number) => Promise<Row[]>,
): Promise<ChangeList<Row>> {
  const afterChangeNumber = cursor ? parseCursor(cursor, user) : 0;
  const isCurrent = afterChangeNumber === user.changeCounter;
  const rows = isCurrent ? [] : await selectRows(afterChangeNumber, CHANGE_BATCH_SIZE);

  const hasMore = rows.length === CHANGE_BATCH_SIZE;
  const lastChangeNumber = rows.at(-1)?.changeNumber ?? 0;
  const changeNumber = hasMore ? lastChangeNumber : Math.max(lastChangeNumber, user.changeCounter);
  return { rows, cursor: `${user.cursorEpoch}.${changeNumber}`, hasMore };
}

function parseCursor(cursor: string, user: UserRow): number {
  const [cursorEpoch, changeNumber = 0] = cursor.split('.').map(Number);
  if (cursorEpoch !== user.cursorEpoch || changeNumber > user.changeCounter) {
    throw new ApiError('cursor_expired', `cursor ${cursor} has expired; list without a cursor`);
  }
  return changeNumber;
}
