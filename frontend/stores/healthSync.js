import {
  listHealthDeletions,
  listUnsyncedMoods,
  listUnsyncedSessionLogs,
  markMoodsSynced,
  markSessionLogsSynced,
  removeHealthDeletions,
} from '../database/healthRepository';
import { buildMoodSample, buildSessionSample } from '../domain/healthSamples';

const BATCH_SIZE = 50;

/**
 * Sends the pending items of one kind. An item is marked only after Health has accepted it. After
 * a crash in between it is sent again, which is harmless because every write is idempotent.
 * Failed items stay pending and end the loop, so they wait for the next sync.
 */
async function sendPendingItems(database, signal, { listPending, sendItem, markSent }) {
  while (!signal.aborted) {
    const items = await database.read((connection) => listPending(connection, BATCH_SIZE));
    if (items.length === 0 || signal.aborted) return;
    const results = await Promise.allSettled(items.map(sendItem));
    if (signal.aborted) return;
    const sentItems = items.filter((_item, index) => results[index].status === 'fulfilled');
    await database.write((connection) => markSent(connection, sentItems));
    if (sentItems.length < BATCH_SIZE) return;
  }
}

/** Sends what access, a result of healthSink.getAccess, allows. The rest stays pending. */
export async function syncToHealth({ database, healthSink, access, signal }) {
  if (access.canWriteSessions) {
    await sendPendingItems(database, signal, {
      listPending: listUnsyncedSessionLogs,
      sendItem: (sessionLog) => healthSink.saveSession(buildSessionSample(sessionLog)),
      markSent: markSessionLogsSynced,
    });
  }
  if (access.canWriteMoods) {
    await sendPendingItems(database, signal, {
      listPending: listHealthDeletions,
      sendItem: (moodEntryId) => healthSink.deleteMood(moodEntryId),
      markSent: removeHealthDeletions,
    });
    await sendPendingItems(database, signal, {
      listPending: listUnsyncedMoods,
      sendItem: (mood) => healthSink.saveMood(buildMoodSample(mood)),
      markSent: markMoodsSynced,
    });
  }
}
