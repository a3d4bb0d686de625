import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDatabases, SqliteValue } from '../database/connection';

export const databases: SqliteDatabases = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    // A commit then syncs one file once.
    await database.execAsync('PRAGMA journal_mode = WAL');
    return {
      async runQuery(sql, params) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqliteValue>>(params);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      runScript: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(name) {
    // `deleteDatabaseAsync` rejects for a missing database, and opening one creates it.
    const database = await openDatabaseAsync(name);
    await database.closeAsync();
    await deleteDatabaseAsync(name);
  },
};
