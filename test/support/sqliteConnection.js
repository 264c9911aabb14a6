import Database from 'better-sqlite3';

/**
 * Implements the part of expo-sqlite's asynchronous API that the app uses, on real SQLite.
 * Assign onStatement to observe each statement before it runs, or to inject a failure by throwing.
 */
export function createSqliteConnection(filePath = ':memory:') {
  const sqlite = new Database(filePath);
  // Restore SQLite's own defaults, which expo-sqlite keeps and better-sqlite3 overrides.
  sqlite.exec('PRAGMA foreign_keys = OFF; PRAGMA synchronous = FULL; PRAGMA cache_size = -2000');

  function wrapMethod(execute) {
    return async (sql, parameters = []) => {
      connection.onStatement?.(sql, parameters);
      try {
        return execute(sql, parameters);
      } catch (error) {
        // SqliteError is not an instance of Error inside Jest's sandbox.
        throw new Error(error.message);
      }
    };
  }

  const connection = {
    onStatement: null,
    execAsync: wrapMethod((sql) => void sqlite.exec(sql)),
    runAsync: wrapMethod((sql, parameters) => sqlite.prepare(sql).run(parameters)),
    getAllAsync: wrapMethod((sql, parameters) => sqlite.prepare(sql).all(parameters)),
    getFirstAsync: wrapMethod((sql, parameters) => sqlite.prepare(sql).get(parameters) ?? null),
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => void sqlite.close(),
  };
  return connection;
}
