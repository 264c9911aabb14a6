import { UserFacingError } from '../domain/errors';
import { MIGRATIONS } from './migrations';

async function runTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (await connection.isInTransactionAsync()) await connection.execAsync('ROLLBACK');
    throw error;
  }
}

async function prepareConnection(connection, migrations) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  if (version > migrations.length) {
    throw new UserFacingError(
      'Your journal was saved by a newer version of Stillmere. Update the app to open it.',
    );
  }
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  if (version === migrations.length) return;
  await runTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

/**
 * Migrates an expo-sqlite connection and serializes all access to it: overlapping transactions
 * on one connection corrupt each other. A task receives the connection and passes it to
 * repository functions. Calling read or write from inside a task deadlocks.
 */
export async function openDatabase(connection, migrations = MIGRATIONS) {
  await prepareConnection(connection, migrations);
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(() => task(connection));
    // The caller receives the rejection through result; the queue itself continues.
    queueTail = result.catch(() => {});
    return result;
  }

  return {
    read: enqueueTask,
    /** Runs task in a transaction, which is rolled back if task rejects. */
    write: (task) => enqueueTask(() => runTransaction(connection, task)),
    /** For statements that SQLite rejects inside a transaction, such as VACUUM. */
    runMaintenance: enqueueTask,
  };
}
