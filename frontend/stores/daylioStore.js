import { createStore } from 'zustand';
import { filterMissingRecords, loadIdsByImportKey } from '../database/backupRepository';
import { saveJournalEntries } from '../database/journalRepository';
import { saveMoodEntries } from '../database/moodRepository';
import { listTags, saveTags } from '../database/tagRepository';
import { openDaylioCsv } from '../domain/daylio';
import { createImportKeyAssigner, removeImportedEntries } from '../domain/daylioDuplicates';
import {
  buildImportedRecords,
  createMoodLookup,
  listActivities,
  listMoodLabels,
  mapActivitiesToTagNames,
  summarizeEntries,
} from '../domain/daylioImport';
import { UserFacingError } from '../domain/errors';
import { MEGABYTE } from '../domain/fileSize';
import { mergeTags } from '../domain/merge';
import {
  createProgressCounter,
  splitIntoBatches,
  trackProgress,
  yieldToEventLoop,
} from './batches';
import { createStoreHook } from './context';
import { unlockBadges } from './progress';

export const useDaylioStore = createStoreHook('daylio');

export const MAX_EXPORT_BYTE_COUNT = 50 * MEGABYTE;

const INITIAL_STATE = { step: 'pick', plan: null, moodLabels: [] };

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(
      'This file isn’t UTF-8 text. Choose the CSV file as Daylio exported it, not a backup, PDF or spreadsheet.',
    );
  }
}

async function parseInBatches(bytes, onProgress) {
  await yieldToEventLoop();
  const { rows, parseRows } = openDaylioCsv(decodeText(bytes));
  if (rows.length === 0) throw new UserFacingError('This Daylio export has no entries in it.');
  const addProgress = createProgressCounter(rows.length, onProgress);
  const addImportKey = createImportKeyAssigner();
  const entries = [];
  const skippedRows = [];
  for (const batch of splitIntoBatches(rows)) {
    const result = parseRows(batch);
    entries.push(...result.entries.map(addImportKey));
    skippedRows.push(...result.skippedRows);
    addProgress(batch.length);
    await yieldToEventLoop();
  }
  return { entries, skippedRows };
}

async function listNewEntries(connection, entries) {
  return removeImportedEntries(entries, (await loadIdsByImportKey(connection)).keys());
}

function getStepAfterPick(plan, moodLabels) {
  if (plan.newEntries.length === 0) return 'done';
  return moodLabels.some(({ mood }) => mood === null) ? 'map' : 'preview';
}

export function createDaylioStore({ database, services, events }) {
  async function createPlan({ fileName, bytes }, onProgress) {
    const { entries, skippedRows } = await parseInBatches(bytes, onProgress);
    const newEntries = await database.read((connection) => listNewEntries(connection, entries));
    return {
      fileName,
      newEntries,
      duplicateCount: entries.length - newEntries.length,
      skippedRows,
      tagNamesByActivity: mapActivitiesToTagNames(entries),
      summary: summarizeEntries(newEntries),
    };
  }

  /** Creates the missing tags and resolves to a map from each activity to its tag's id. */
  async function saveActivityTags(connection, { newEntries, tagNamesByActivity }) {
    const createdAt = services.clock.getMoment().instant;
    const activities = listActivities(newEntries);
    const tags = activities.map((activity) => ({
      id: services.createId(),
      name: tagNamesByActivity.get(activity),
      createdAt,
    }));
    const { tagsToSave, tagIdMap } = mergeTags(await listTags(connection), tags);
    await saveTags(connection, tagsToSave);
    return new Map(activities.map((activity, index) => [activity, tagIdMap.get(tags[index].id)]));
  }

  async function savePlan(connection, { plan, moodLabels }, onProgress) {
    const { timeZone } = services.clock.getMoment();
    const getMood = createMoodLookup(moodLabels);
    const tagIdsByActivity = await saveActivityTags(connection, plan);
    const addProgress = createProgressCounter(plan.newEntries.length, onProgress);
    for (const batch of splitIntoBatches(plan.newEntries)) {
      const records = batch.map((entry) =>
        buildImportedRecords(entry, {
          id: services.createId(),
          mood: getMood(entry),
          tagIds: entry.tagNames.map((activity) => tagIdsByActivity.get(activity)),
          timeZone,
        }),
      );
      const moodEntries = records.map((record) => record.moodEntry);
      const journalEntries = records.flatMap((record) => record.journalEntries);
      await saveMoodEntries(connection, moodEntries);
      // A part of a long note outlives its deleted mood entry, and may have been edited since.
      const newParts = await filterMissingRecords(connection, 'journalEntries', journalEntries);
      if (newParts.length > 0) await saveJournalEntries(connection, newParts);
      addProgress(batch.length);
    }
    await unlockBadges(connection, services);
  }

  const store = createStore((set, get) => ({
    /** step is "pick", "map", "preview" or "done". plan says what happens to each row. */
    ...INITIAL_STATE,
    /** The finished fraction of the running operation, or null. */
    progress: null,

    async pickExport() {
      const pickedFile = await services.files.pickFile(MAX_EXPORT_BYTE_COUNT);
      if (!pickedFile) return;
      const plan = await trackProgress(set, (onProgress) => createPlan(pickedFile, onProgress));
      const moodLabels = listMoodLabels(plan.newEntries);
      set({ step: getStepAfterPick(plan, moodLabels), plan, moodLabels });
    },

    mapMoodLabel(key, mood) {
      const moodLabels = get().moodLabels.map((label) =>
        label.key === key ? { ...label, mood } : label,
      );
      set({ moodLabels });
    },

    showMapping: () => set({ step: 'map' }),

    showPreview: () => set({ step: 'preview' }),

    /** Requires a mood for every label. */
    async importEntries() {
      await trackProgress(set, async (onProgress) => {
        await database.write((connection) => savePlan(connection, get(), onProgress));
        await events.emit('recordsChanged');
        set({ step: 'done' });
      });
    },

    resetImport: () => set(INITIAL_STATE),
  }));

  events.subscribe('dataDeleting', store.getState().resetImport);
  return store;
}
