import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isConnectionError } from './connectionErrors.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;
/** PostgreSQL then releases the locks of an instance that vanished during a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The connection on which a transaction is open. */
export type Transaction = Omit<NodePgDatabase, 'transaction'>;

export interface Database extends Transaction {
  $client: pg.Pool;
  transaction<Result>(run: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Dates arrive as text, whose format would otherwise depend on the cluster's configuration.
    options: '-c DateStyle=ISO -c TimeZone=UTC',
  });
  // An `error` event without a listener ends the process. The pool replaces a lost connection,
  // and a query that was using it rejects, so the listeners have nothing to do.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const transaction: Database['transaction'] = (run) => runTransaction(pool, run);
  return Object.assign(drizzle({ client: pool, casing: 'snake_case' }), { transaction });
}

const connectionByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

/**
 * Checks the client out here because Drizzle never releases one on which `begin` fails, so each
 * database outage could shrink the pool permanently.
 */
async function runTransaction<Result>(
  pool: pg.Pool,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const connection = connectionByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  connectionByClient.set(client, connection);
  try {
    const result = await connection.transaction(() => run(connection));
    client.release();
    return result;
  } catch (error) {
    // After a query timeout the transaction can still be open, so the client must not be reused.
    client.release(isConnectionError(error));
    throw error;
  }
}
