import type { Database } from './database.js';

/** Returns a getter that calls `prepareQuery` once per database and caches the result. */
export function definePreparedQuery<Query>(
  prepareQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}
