/** Merges the records of a backup into the database, inside the caller's transaction. */
import {
  addMoodLinks,
  cancelHealthDeletions,
  countRecords,
  filterMissingRecords,
  listRecordsById,
  loadIdsByImportKey,
} from '../database/backupRepository';
import { insertBadges } from '../database/badgeRepository';
import { saveChatMessages } from '../database/chatRepository';
import { insertFavorites } from '../database/favoriteRepository';
import { saveJournalEntries } from '../database/journalRepository';
import { saveMoodEntries } from '../database/moodRepository';
import { insertSessionLogs } from '../database/sessionLogRepository';
import { listTags, saveTags } from '../database/tagRepository';
import { COLLECTIONS } from '../domain/backupSchema';
import { mergeEntry, mergeTags } from '../domain/merge';
import { createProgressCounter, splitIntoBatches } from './batches';

/** Pairs each entry, with its tag ids translated, with the stored entry of the same id. */
async function pairWithStoredEntries({ connection, tagIdMap }, collection, entries) {
  const ids = entries.map((entry) => entry.id);
  const storedEntries = await listRecordsById(connection, collection, ids);
  const storedEntriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  return entries.map((entry) => ({
    storedEntry: storedEntriesById.get(entry.id),
    incomingEntry: { ...entry, tagIds: entry.tagIds.flatMap((id) => tagIdMap.get(id) ?? []) },
  }));
}

/** The same Daylio row has another id on each phone that imported it. */
async function mapMoodEntryIds(connection, entries) {
  const idsByImportKey = await loadIdsByImportKey(connection);
  return new Map(entries.map(({ id, importKey }) => [id, idsByImportKey.get(importKey) ?? id]));
}

async function mergeMoodEntries(context, entries) {
  const { connection, moodIdMap, addProgress } = context;
  let savedCount = 0;
  for (const batch of splitIntoBatches(entries)) {
    const translatedBatch = batch.map((entry) => ({ ...entry, id: moodIdMap.get(entry.id) }));
    const pairs = await pairWithStoredEntries(context, 'moodEntries', translatedBatch);
    const mergedEntries = pairs.flatMap(({ storedEntry, incomingEntry }) => {
      // Restored history is not written to Health, but an update that is pending stays pending.
      const healthSynced = storedEntry?.healthSynced ?? true;
      return mergeEntry(storedEntry, { ...incomingEntry, healthSynced }) ?? [];
    });
    await saveMoodEntries(connection, mergedEntries);
    savedCount += mergedEntries.length;
    addProgress(batch.length);
  }
  await cancelHealthDeletions(connection);
  return savedCount;
}

async function mergeJournalEntries(context, entries) {
  const { connection, moodIdMap, addProgress } = context;
  const links = [];
  let savedCount = 0;
  for (const batch of splitIntoBatches(entries)) {
    const mergedEntries = [];
    const pairs = await pairWithStoredEntries(context, 'journalEntries', batch);
    for (const { storedEntry, incomingEntry } of pairs) {
      const mergedEntry = mergeEntry(storedEntry, { ...incomingEntry, moodEntryId: null });
      if (mergedEntry) mergedEntries.push(mergedEntry);
      const isOutdated = storedEntry?.updatedAt > incomingEntry.updatedAt;
      if (incomingEntry.moodEntryId && !isOutdated) {
        links.push([incomingEntry.id, moodIdMap.get(incomingEntry.moodEntryId)]);
      }
    }
    await saveJournalEntries(connection, mergedEntries);
    savedCount += mergedEntries.length;
    addProgress(batch.length);
  }
  // A mood entry has at most one link, so links are added after newer edits released theirs.
  for (const batch of splitIntoBatches(links)) await addMoodLinks(connection, batch);
  return savedCount;
}

/** These records have no edits: a stored one always stays as it is. */
async function insertImmutableRecords(connection, records) {
  const sessionLogs = records.sessionLogs.map((log) => ({ ...log, healthSynced: true }));
  const newMessages = await filterMissingRecords(connection, 'chatMessages', records.chatMessages);
  // No request is in flight for a restored message, so it offers Retry.
  const chatMessages = newMessages.map((message) =>
    message.status === 'pending' ? { ...message, status: 'failed' } : message,
  );
  await insertSessionLogs(connection, sessionLogs);
  await saveChatMessages(connection, chatMessages);
  await insertFavorites(connection, records.favorites);
  await insertBadges(connection, records.badges);
}

/** Resolves to {addedCounts, updatedEntryCount}, with addedCounts keyed by collection. */
export async function mergeBackupRecords(connection, records, onProgress) {
  const { moodEntries, journalEntries } = records;
  const countsBefore = await countRecords(connection);
  const { tagsToSave, tagIdMap } = mergeTags(await listTags(connection), records.tags);
  await saveTags(connection, tagsToSave);
  await insertImmutableRecords(connection, records);

  const context = {
    connection,
    tagIdMap,
    moodIdMap: await mapMoodEntryIds(connection, moodEntries),
    addProgress: createProgressCounter(moodEntries.length + journalEntries.length, onProgress),
  };
  const savedMoodCount = await mergeMoodEntries(context, moodEntries);
  const savedJournalCount = await mergeJournalEntries(context, journalEntries);

  const countsAfter = await countRecords(connection);
  const addedCounts = Object.fromEntries(
    COLLECTIONS.map((name) => [name, countsAfter[name] - countsBefore[name]]),
  );
  const addedEntryCount = addedCounts.moodEntries + addedCounts.journalEntries;
  return { addedCounts, updatedEntryCount: savedMoodCount + savedJournalCount - addedEntryCount };
}
