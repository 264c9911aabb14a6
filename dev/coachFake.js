import { CoachLimitError } from '../frontend/domain/coach';

export const CANNED_REPLY = {
  reply:
    'That sounds tiring. A busy mind often settles once the body slows down. Would you like to try this before bed?',
  suggestedSessionIds: ['slow-body-scan'],
};

const RETRY_AFTER_SEC = 2 * 60 * 60;

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted.'));
    });
  });
}

/**
 * A CoachClient that records its requests. outcome is "reply", "limit" or "fail". Every option is
 * also a property, which can be changed between messages.
 */
export function createCoachFake({ outcome = 'reply', delayMs = 0, reply = CANNED_REPLY } = {}) {
  const fake = {
    isConfigured: true,
    outcome,
    delayMs,
    reply,
    requests: [],

    async sendMessage(request, signal) {
      fake.requests.push(request);
      if (fake.delayMs > 0) await waitUnlessAborted(fake.delayMs, signal);
      if (fake.outcome === 'limit') throw new CoachLimitError(RETRY_AFTER_SEC);
      if (fake.outcome === 'fail') throw new Error('Simulated relay failure');
      return fake.reply;
    },
  };
  return fake;
}
