import { SESSIONS } from '../content/catalog';
import { suggestSession } from '../domain/suggestion';

/** @returns {Promise<{session: object, reason: string}>} */
export async function loadSuggestion(connection, focus, moment) {
  return suggestSession({ sessions: SESSIONS, focus, moment });
}
