import {
  MOOD_AFTER_WINDOW_MS,
  MOOD_BEFORE_WINDOW_MS,
  SUMMARIZED_LOG_LIMIT,
} from '../../frontend/domain/sessionEffects';
import { computeMean, groupItems } from '../../frontend/domain/statistics';

function computeMoodChange({ startedAt, endedAt }, moodEntries) {
  const before = moodEntries.findLast(
    ({ createdAt }) => createdAt <= startedAt && startedAt - createdAt <= MOOD_BEFORE_WINDOW_MS,
  );
  const after = moodEntries.find(
    ({ createdAt }) => createdAt >= endedAt && createdAt - endedAt <= MOOD_AFTER_WINDOW_MS,
  );
  return before && after ? [after.mood - before.mood] : [];
}

/** The in-memory reference for listSessionSummaries. Both arrays are sorted oldest first. */
export function summarizeSessions(sessionLogs, moodEntries) {
  const logs = sessionLogs.slice(-SUMMARIZED_LOG_LIMIT);
  const recentEntries = moodEntries.filter(
    (entry) => entry.createdAt >= logs[0]?.startedAt - MOOD_BEFORE_WINDOW_MS,
  );
  return [...groupItems(logs, (log) => log.sessionId)].map(([sessionId, plays]) => {
    const moodChanges = plays.flatMap((log) => computeMoodChange(log, recentEntries));
    return {
      sessionId,
      playCount: plays.length,
      lastPlayedDate: plays.at(-1).localDate,
      pairCount: moodChanges.length,
      averageMoodChange: computeMean(moodChanges),
    };
  });
}
