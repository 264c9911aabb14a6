import { parseJournalEntryRow, SELECT_JOURNAL_ENTRIES } from './journalRepository';
import { parseMoodEntryRow, SELECT_MOOD_ENTRIES } from './moodRepository';
import { listTags } from './tagRepository';

export async function listExportedRecords(connection) {
  return {
    tags: await listTags(connection),
    moodEntries: (await connection.getAllAsync(SELECT_MOOD_ENTRIES)).map(parseMoodEntryRow),
    journalEntries: (await connection.getAllAsync(SELECT_JOURNAL_ENTRIES)).map(
      parseJournalEntryRow,
    ),
  };
}
