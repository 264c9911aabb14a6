// Each statement crosses to native code, so rows are written in batches. SQLite allows 32,766
// parameters per statement.
const ROWS_PER_STATEMENT = 500;

const SURROGATE_PAIR_OR_INVALID_UNIT = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** expo-sqlite on iOS ends a string at NUL, and UTF-8 cannot encode a lone surrogate. */
function replaceInvalidCharacters(value) {
  if (typeof value !== 'string') return value;
  return value.replace(SURROGATE_PAIR_OR_INVALID_UNIT, (match) =>
    match.length === 2 ? match : '\ufffd',
  );
}

async function writeRows(connection, table, rows, conflictClause) {
  const columns = Object.keys(rows[0]);
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => replaceInvalidCharacters(row[column]))),
    );
  }
}

/** Inserts rows, keyed by column name, and skips those that violate a uniqueness constraint. */
export async function insertMissingRows(connection, table, rows) {
  if (rows.length === 0) return;
  await writeRows(connection, table, rows, 'ON CONFLICT DO NOTHING');
}

/** Inserts rows, keyed by column name, and updates those whose id exists. */
export async function upsertRows(connection, table, rows) {
  if (rows.length === 0) return;
  const assignments = Object.keys(rows[0])
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  await writeRows(
    connection,
    table,
    rows,
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
  );
}
