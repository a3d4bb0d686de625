import Libsql from 'libsql';
import type { SqliteDatabases, SqliteValue } from '@/services/database/connection';

/** In-memory databases that keep their content when closed, as files would. */
export function createDatabases(): SqliteDatabases & {
  databasesByName: Map<string, Libsql.Database>;
} {
  const databasesByName = new Map<string, Libsql.Database>();
  return {
    databasesByName,
    async openDatabase(name) {
      const database = databasesByName.get(name) ?? new Libsql(':memory:');
      databasesByName.set(name, database);
      let isOpen = true;

      function assertOpen(): void {
        if (!isOpen) throw new Error(`Database ${name} is closed`);
      }

      return {
        async runQuery(sql, params) {
          assertOpen();
          const statement = database.prepare(sql);
          if (statement.columns().length > 0) return statement.raw().all(params) as SqliteValue[][];
          statement.run(params);
          return [];
        },
        async runScript(sql) {
          assertOpen();
          database.exec(sql);
        },
        async close() {
          isOpen = false;
          if (database.inTransaction) database.exec('ROLLBACK');
        },
      };
    },
    async deleteDatabase(name) {
      databasesByName.delete(name);
    },
  };
}
