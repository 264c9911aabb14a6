import { createStore } from 'zustand';
import { findPrompt } from '../content/catalog';
import { listExportedRecords } from '../database/exportRepository';
import { createDateFormatter } from '../domain/dateFormatter';
import { UserFacingError } from '../domain/errors';
import { formatJournalAsText } from '../domain/textExport';
import { createStoreHook } from './context';

export const useExportStore = createStoreHook('export');

export function createExportStore({ database, services }) {
  return createStore(() => ({
    async exportJournal() {
      const records = await database.read(listExportedRecords);
      if (records.journalEntries.length + records.moodEntries.length === 0) {
        throw new UserFacingError(
          'There’s nothing to export yet. Write an entry or log a mood first.',
        );
      }
      const dateFormatter = createDateFormatter(services.locale.getPreferences());
      await services.files.shareFile({
        fileName: `stillmere-journal-${services.clock.getMoment().localDate}.txt`,
        mimeType: 'text/plain',
        content: formatJournalAsText(records, { dateFormatter, findPrompt }),
      });
    },
  }));
}
