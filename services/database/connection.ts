export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  runQuery(sql: string, params: SqliteValue[]): Promise<SqliteValue[][]>;
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteDatabases {
  openDatabase(name: string): Promise<SqliteConnection>;
  /** Does nothing when the database does not exist. */
  deleteDatabase(name: string): Promise<void>;
}
