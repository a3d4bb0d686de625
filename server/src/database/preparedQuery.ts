import type { Database, Transaction } from './client.js';

type QueryFactory<Query> = (database: Database | Transaction) => Query;

/**
 * Caches the result of `prepareQuery` per pool or connection. For a small query, building its SQL
 * and planning it cost more than running it.
 */
export function cachePreparedQuery<Query>(prepareQuery: QueryFactory<Query>): QueryFactory<Query> {
  const queryByDatabase = new WeakMap<Database | Transaction, Query>();
  return (database) => {
    const query = queryByDatabase.get(database) ?? prepareQuery(database);
    queryByDatabase.set(database, query);
    return query;
  };
}
