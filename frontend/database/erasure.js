async function deleteAllRows(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  // Tables are listed in creation order, so the reverse deletes child rows before their parents.
  await connection.execAsync(
    tables
      .reverse()
      .map(({ name }) => `DELETE FROM ${name};`)
      .join(''),
  );
}

export function deleteAllRecords(database) {
  return database.write(deleteAllRows);
}

/** Rebuilds the database file and empties the write-ahead log, which keeps old page images. */
export function purgeDeletedBytes(database) {
  return database.runMaintenance(async (connection) => {
    // VACUUM needs free space and can fail, so the log is also emptied before it.
    await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
    await connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
  });
}
