import { listRecordsAfter } from '../../frontend/database/backupRepository';
import { COLLECTIONS } from '../../frontend/domain/backupSchema';

const NO_LIMIT = -1;

/** Reads every record that a backup holds, keyed by collection and ordered by id. */
export async function readHistory(connection) {
  const history = {};
  for (const collection of COLLECTIONS) {
    history[collection] = await listRecordsAfter(connection, collection, '', NO_LIMIT);
  }
  return history;
}
