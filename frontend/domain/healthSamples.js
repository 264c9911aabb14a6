import { MINUTE_MS } from './localDay';
import { computeMindfulMinutes } from './practice';

/** Lasts the session's mindful minutes, without pauses, so Health's totals equal the app's. */
export function buildSessionSample({ id, startedAt, listenedSec }) {
  return { id, startedAt, endedAt: startedAt + computeMindfulMinutes(listenedSec) * MINUTE_MS };
}

/** Maps moods 1 to 5 onto valences −1 to 1. Notes, gratitude lines and tags stay in the app. */
export function buildMoodSample({ id, createdAt, updatedAt, mood, emotions }) {
  return { id, version: updatedAt, createdAt, valence: (mood - 3) / 2, emotions };
}
