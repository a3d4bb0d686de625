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
      const preparedStatements = new Map<string, ReturnType<typeof prepareStatement>>();
      let isOpen = true;

      function assertOpen(): void {
        if (!isOpen) throw new Error(`Database ${name} is closed`);
      }

      return {
        async runQuery(sql, params) {
          assertOpen();
          const runStatement = preparedStatements.get(sql) ?? prepareStatement(database, sql);
          preparedStatements.set(sql, runStatement);
          return runStatement(params);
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

function prepareStatement(database: Libsql.Database, sql: string) {
  const statement = database.prepare(sql);
  const returnsRows = statement.columns().length > 0;
  return (params: SqliteValue[]): SqliteValue[][] => {
    if (returnsRows) return statement.raw().all(params) as SqliteValue[][];
    statement.run(params);
    return [];
  };
}
