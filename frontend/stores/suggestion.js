import { RESET_SESSION_ID, SESSIONS } from '../content/catalog';
import { findLatestMood, listSessionSummaries } from '../database/insightsRepository';
import { LATEST_MOOD_WINDOW_MS, suggestSession } from '../domain/suggestion';

// Today already offers the Reset session as its main button.
const CANDIDATE_SESSIONS = SESSIONS.filter((session) => session.id !== RESET_SESSION_ID);

/** @returns {Promise<{session: object, reason: string}>} */
export async function loadSuggestion(connection, focus, moment) {
  const { instant } = moment;
  return suggestSession({
    sessions: CANDIDATE_SESSIONS,
    focus,
    moment,
    latestMood: await findLatestMood(connection, instant - LATEST_MOOD_WINDOW_MS, instant),
    sessionSummaries: await listSessionSummaries(connection),
  });
}
