import {
  deletePlaybackProgress,
  listPlaybackProgress,
  savePlaybackProgress,
} from '../database/playbackProgressRepository';
import { insertSessionLogs } from '../database/sessionLogRepository';
import { loadStreak, unlockBadges } from './progress';

/** Stores each session once: when it ends, or from its last progress after a process kill. */
export function createSessionLogWriter({ database, services, events }) {
  async function replaceProgressWithLog(connection, sessionLog) {
    await deletePlaybackProgress(connection, sessionLog.id);
    await insertSessionLogs(connection, [sessionLog]);
    return unlockBadges(connection, services, sessionLog.localDate);
  }

  return {
    async saveProgress(sessionLog) {
      try {
        await database.write((connection) => savePlaybackProgress(connection, sessionLog));
      } catch {
        // Playback continues, and the next call retries. The final save reports a failure.
      }
    },

    /** @returns {Promise<{newBadgeCodes: string[], streak: number}>} */
    async saveLog(sessionLog) {
      const result = await database.write(async (connection) => ({
        newBadgeCodes: await replaceProgressWithLog(connection, sessionLog),
        streak: await loadStreak(connection, services.clock.getMoment().localDate),
      }));
      await events.emit('recordsChanged');
      return result;
    },

    /** Logs every session with stored progress, except the one whose log id is activeLogId. */
    async recoverLogs(activeLogId) {
      const listOrphanedLogs = async (connection) =>
        (await listPlaybackProgress(connection)).filter((log) => log.id !== activeLogId);

      if ((await database.read(listOrphanedLogs)).length === 0) return;
      await database.write(async (connection) => {
        // Listed again, because a save or a deletion of all data can run between the two tasks.
        for (const sessionLog of await listOrphanedLogs(connection)) {
          await replaceProgressWithLog(connection, sessionLog);
        }
      });
      await events.emit('recordsChanged');
    },
  };
}
