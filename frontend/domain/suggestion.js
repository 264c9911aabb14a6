import { getDayNumber } from './localDay';

export function suggestSession({ sessions, focus, moment }) {
  const candidates = sessions.filter((session) => session.focus === focus);
  const session = candidates[getDayNumber(moment.localDate) % candidates.length];
  return { session, reason: 'For your focus' };
}
