import { createCoachClient } from '../../frontend/api/coachClient';
import { createCoachFake } from '../coachFake';

const FAKE_OPTIONS = {
  reply: { delayMs: 900 },
  slow: { delayMs: 60_000 },
  limit: { outcome: 'limit' },
  fail: { outcome: 'fail' },
};

/** The real client at "?relay=", or the fake with "?coach=reply|slow|limit|fail". */
export function createPreviewCoachClient(options) {
  if (options.has('coach')) return createCoachFake(FAKE_OPTIONS[options.get('coach')]);
  const baseUrl =
    options.get('relay') ?? process.env.EXPO_PUBLIC_RELAY_URL ?? 'http://localhost:8000';
  return createCoachClient({ baseUrl, isRelease: false });
}
