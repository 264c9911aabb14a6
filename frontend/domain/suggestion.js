/**
 * Chooses Today's session. Each signal gives a candidate a weight and, if it speaks for the
 * candidate, a reason. The highest total wins and is explained by its heaviest reason.
 */
import { getDayNumber, getDayPeriod, HOUR_MS } from './localDay';
import { MIN_CLEAR_MOOD_CHANGE, MIN_PAIR_COUNT } from './sessionEffects';

/** An older mood no longer says how the user feels. */
export const LATEST_MOOD_WINDOW_MS = 6 * HOUR_MS;
const MIN_EXPERIENCED_PLAY_COUNT = 10;

const WEIGHTS = {
  playedToday: -10,
  playedYesterday: -3,
  tooAdvanced: -4,
  /** Multiplied by 1 plus the size of the average mood change, and signed like it. */
  moodChange: 2,
  lowMood: 2.25,
  dayPeriod: 1,
  goodMood: 0.75,
  notPlayed: 0.5,
};

function weighMoodChange({ summary }) {
  if (!summary || summary.pairCount < MIN_PAIR_COUNT) return null;
  const change = summary.averageMoodChange;
  if (Math.abs(change) < MIN_CLEAR_MOOD_CHANGE) return null;
  const weight = WEIGHTS.moodChange * (1 + Math.abs(change));
  return change > 0 ? { weight, reason: 'Goes with better moods' } : { weight: -weight };
}

function weighLatestMood({ session, latestMood }) {
  if (latestMood === null) return null;
  if (latestMood <= 2 && session.kind === 'meditation' && session.level !== 'experienced') {
    return { weight: WEIGHTS.lowMood, reason: 'Gentle on a hard day' };
  }
  if (latestMood >= 4 && session.kind !== 'meditation') {
    return { weight: WEIGHTS.goodMood, reason: 'Build on a good mood' };
  }
  return null;
}

/** Meditations suit the day, and the lying-down kinds suit the evening. */
function weighDayPeriod({ session, moment }) {
  const period = getDayPeriod(moment.localTime);
  const isLate = period === 'evening' || period === 'night';
  if (isLate === (session.kind === 'meditation')) return null;
  if (isLate) return { weight: WEIGHTS.dayPeriod, reason: 'To wind down' };
  if (session.focus === 'sleep') return { weight: WEIGHTS.dayPeriod, reason: 'For tonight' };
  const reason = period === 'morning' ? 'To start your day' : 'An afternoon pause';
  return { weight: WEIGHTS.dayPeriod, reason };
}

function weighRecentPlays({ summary, moment, totalPlayCount }) {
  if (!summary) {
    return totalPlayCount > 0 ? { weight: WEIGHTS.notPlayed, reason: 'For a change' } : null;
  }
  const elapsedDayCount = getDayNumber(moment.localDate) - getDayNumber(summary.lastPlayedDate);
  if (elapsedDayCount <= 0) return { weight: WEIGHTS.playedToday };
  return elapsedDayCount === 1 ? { weight: WEIGHTS.playedYesterday } : null;
}

function weighLevel({ session, totalPlayCount }) {
  const isTooAdvanced =
    session.level === 'experienced' && totalPlayCount < MIN_EXPERIENCED_PLAY_COUNT;
  return isTooAdvanced ? { weight: WEIGHTS.tooAdvanced } : null;
}

const SIGNALS = [weighMoodChange, weighLatestMood, weighDayPeriod, weighRecentPlays, weighLevel];

function rateCandidate(context) {
  const signals = SIGNALS.map((weighSignal) => weighSignal(context))
    .filter(Boolean)
    .sort((a, b) => b.weight - a.weight);
  return {
    session: context.session,
    totalWeight: signals.reduce((sum, signal) => sum + signal.weight, 0),
    reason: signals[0]?.reason ?? 'For your focus',
  };
}

/**
 * latestMood is 1 to 5, or null if none was logged within LATEST_MOOD_WINDOW_MS. Tied candidates
 * rotate by date, so equal inputs always give the same result.
 */
export function suggestSession({ sessions, focus, moment, latestMood, sessionSummaries }) {
  const totalPlayCount = sessionSummaries.reduce((sum, summary) => sum + summary.playCount, 0);
  const candidates = sessions
    .filter((session) => session.focus === focus)
    .map((session) => {
      const summary = sessionSummaries.find(({ sessionId }) => sessionId === session.id);
      return rateCandidate({ session, summary, moment, latestMood, totalPlayCount });
    });
  const highestWeight = Math.max(...candidates.map((candidate) => candidate.totalWeight));
  const bestCandidates = candidates.filter((candidate) => candidate.totalWeight === highestWeight);
  const { session, reason } =
    bestCandidates[getDayNumber(moment.localDate) % bestCandidates.length];
  return { session, reason };
}
