import { countExcessCharacters } from './text';

export const MAX_MESSAGE_LENGTH = 2000;
export const HISTORY_MESSAGE_COUNT = 10;
export const SUMMARY_DAY_COUNT = 14;
export const TOP_TAG_COUNT = 5;
export const REPLY_TIMEOUT_MS = 20_000;

/** The relay answered 429. retryAfterSec is null when the response did not state it. */
export class CoachLimitError extends Error {
  name = 'CoachLimitError';

  constructor(retryAfterSec) {
    super('The relay refused the message: the daily limit is reached.');
    this.retryAfterSec = retryAfterSec;
  }
}

/** Counts the characters beyond MAX_MESSAGE_LENGTH. Surrounding whitespace is not sent. */
export function countMessageExcess(text) {
  return countExcessCharacters(text.trim(), MAX_MESSAGE_LENGTH);
}

export function isSendable(text) {
  return text.trim() !== '' && countMessageExcess(text) === 0;
}

/** Lists every field by name, so that nothing added to a record can reach the relay unnoticed. */
export function buildCoachRequest({ settings, text, history, summary }) {
  return {
    installId: settings.installId,
    text,
    // A restored message can be blank or too long, and the relay would refuse every request with it.
    history: history
      .filter((message) => isSendable(message.text))
      .map((message) => ({ role: message.role, text: message.text })),
    focus: settings.focus,
    summary: { moodAvg: summary.moodAvg, scoreAvg: summary.scoreAvg, topTags: summary.topTags },
  };
}
