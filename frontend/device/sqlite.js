import { openDatabaseAsync } from 'expo-sqlite';

let connection;

/**
 * Opens the database once per process. On Android, a second JavaScript handle shares the native
 * connection with the first, and closes it when either one is garbage-collected.
 */
export async function openConnection() {
  connection ??= await openDatabaseAsync('stillmere.db');
  return connection;
}
