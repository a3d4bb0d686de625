import { describe, expect, it } from 'vitest';
import { createDatabases } from '@/test/adapters/databases';
import { openDatabase } from './openDatabase';
import { pageTombstones } from './schema';

describe('openDatabase', () => {
  it('hides the writes of a failing transaction from a concurrent read', async () => {
    const { database, runTransaction } = await openDatabase(createDatabases(), 'test.db');
    let concurrentRead;

    const transaction = runTransaction(async (writer) => {
      await writer.insert(pageTombstones).values({ id: 'a' });
      concurrentRead = database.select().from(pageTombstones).execute();
      throw new Error('Test error');
    });

    await expect(transaction).rejects.toThrow('Test error');
    expect(await concurrentRead).toEqual([]);
  });

  it('refuses a database of a later release', async () => {
    const databases = createDatabases();
    await (await databases.openDatabase('test.db')).runScript('PRAGMA user_version = 999');

    await expect(openDatabase(databases, 'test.db')).rejects.toThrow('received 999');
  });
});
