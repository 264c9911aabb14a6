import { listDatesEndingOn } from '../../frontend/domain/localDay';
import { createMoodEntry, createSessionLog } from './records';

/** One session a day until 8 January 2027, each between two moods that differ by a moodChange. */
export function createPairedSessions(sessionId, moodChanges) {
  const dates = listDatesEndingOn('2027-01-08', moodChanges.length);
  return {
    sessionLogs: dates.map((localDate) =>
      createSessionLog({ sessionId, localDate, localTime: '09:00' }),
    ),
    moodEntries: dates.flatMap((localDate, index) => [
      createMoodEntry({ localDate, localTime: '08:50', mood: 3 }),
      createMoodEntry({ localDate, localTime: '09:10', mood: 3 + moodChanges[index] }),
    ]),
  };
}
