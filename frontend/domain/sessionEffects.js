/**
 * How mood changes around a session. A pair is the latest mood within MOOD_BEFORE_WINDOW_MS before
 * a session started and the first mood within MOOD_AFTER_WINDOW_MS after it ended.
 *
 * @typedef {object} SessionSummary
 * @property {string} sessionId
 * @property {number} playCount
 * @property {string} lastPlayedDate
 * @property {number} pairCount
 * @property {number | null} averageMoodChange null when pairCount is 0.
 */
import { HOUR_MS, MINUTE_MS } from './localDay';

export const MOOD_BEFORE_WINDOW_MS = 3 * HOUR_MS;
export const MOOD_AFTER_WINDOW_MS = 30 * MINUTE_MS;
export const MIN_PAIR_COUNT = 3;
/** A smaller average change, on the scale of 1 to 5, counts as no change. */
export const MIN_CLEAR_MOOD_CHANGE = 0.25;
/** Only this many of the latest logs are summarized, which bounds the cost on every launch. */
export const SUMMARIZED_LOG_LIMIT = 200;

/**
 * Lists the sessions with enough pairs, largest mood change first. mostPaired shows the progress
 * toward a first result. Summaries that findSession does not resolve are dropped.
 */
export function rankSessionEffects(sessionSummaries, findSession) {
  const pairedSessions = sessionSummaries
    .map((summary) => ({ ...summary, session: findSession(summary.sessionId) }))
    .filter(({ session, pairCount }) => session && pairCount > 0)
    .sort((a, b) => b.pairCount - a.pairCount);
  const ranked = pairedSessions
    .filter(({ pairCount }) => pairCount >= MIN_PAIR_COUNT)
    .sort((a, b) => b.averageMoodChange - a.averageMoodChange);
  return { ranked, hasResult: ranked.length > 0, mostPaired: pairedSessions[0] ?? null };
}
