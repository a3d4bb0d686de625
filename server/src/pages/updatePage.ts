import type { Database } from '../database/client.js';
import type { PageRow } from '../database/schema.js';
import { assertBaseVersion, getNextVersion, writeChange } from '../sync/writeChange.js';
import { assertBelowDailyLimit, getPage, savePage } from './pageQueries.js';
import type { PageUpdate } from './schemas.js';

/** The last write wins, except for `transcript`, which requires the current `baseVersion`. */
export function updatePage(
  database: Database,
  userId: string,
  pageId: string,
  { baseVersion, ...values }: PageUpdate,
): Promise<PageRow> {
  return writeChange(database, userId, async (change) => {
    const page = await getPage(change.transaction, userId, pageId);
    if (values.entryDate !== undefined && values.entryDate !== page.entryDate) {
      await assertBelowDailyLimit(change, values.entryDate);
    }
    if (values.transcript === undefined || values.transcript === page.transcript) {
      return savePage(change, pageId, values);
    }
    assertBaseVersion(baseVersion, page.version);
    return savePage(change, pageId, { ...values, version: getNextVersion(change, page.version) });
  });
}
