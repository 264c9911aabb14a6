import affirmations from './affirmations.json';
import prompts from './prompts.json';
import sessions from './sessions.json';
import timers from './timers.json';

export const RESET_SESSION_ID = 'five-minute-reset';

export const SESSIONS = sessions;
/** Unguided timers. They play and are logged like sessions, with the kind "timer". */
export const TIMERS = timers;
export const PROMPTS = prompts;
export const AFFIRMATIONS = affirmations;

const sessionsById = new Map([...sessions, ...timers].map((session) => [session.id, session]));
const promptsById = new Map(prompts.map((prompt) => [prompt.id, prompt]));

/** Returns undefined for an unknown id, which can come from a link, a backup or the coach. */
export function findSession(id) {
  return sessionsById.get(id);
}

export function findPrompt(id) {
  return promptsById.get(id);
}
