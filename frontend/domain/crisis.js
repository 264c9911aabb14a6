import { DEATH_WISH_PATTERNS } from './crisisPatterns/deathWishes';
import { DENIAL_PATTERNS, HARMLESS_PATTERNS } from './crisisPatterns/harmlessUses';
import { normalizeMessage } from './crisisPatterns/normalizeMessage';
import { PLAN_PATTERNS } from './crisisPatterns/plans';
import { REJECTING_LIFE_PATTERNS } from './crisisPatterns/rejectingLife';
import { SELF_INJURY_PATTERNS } from './crisisPatterns/selfInjury';
import { SUICIDE_PATTERNS } from './crisisPatterns/suicide';
import {
  CONTEXT_PATTERNS,
  DISTRESS_PATTERNS,
  RISK_SIGN_PATTERNS,
} from './crisisPatterns/warningSigns';

const RISK_SIGN_SCORE = 2;
const BASE_THRESHOLD = 3;
// A longer message contains more ambiguous phrases by chance, so its threshold is higher.
const WORDS_PER_THRESHOLD_POINT = 35;
const MAX_THRESHOLD = 6;

/** Matches whole words of a normalized message. Groups in sources are made non-capturing. */
function compilePatterns(sources, flags) {
  return new RegExp(` (?:${sources.join('|').replace(/\((?!\?)/g, '(?:')})(?= )`, flags);
}

function compileGroups(groups) {
  return Object.values(groups).map((sources) => compilePatterns(sources));
}

function computeThreshold(wordCount) {
  const lengthPoints = Math.floor(wordCount / WORDS_PER_THRESHOLD_POINT);
  return Math.min(BASE_THRESHOLD + lengthPoints, MAX_THRESHOLD);
}

let expressions;

/** Compiles on first use, which keeps the work out of the app's launch. */
function getExpressions() {
  expressions ??= {
    harmless: compilePatterns(Object.values(HARMLESS_PATTERNS).flat(), 'g'),
    denial: compilePatterns(DENIAL_PATTERNS, 'g'),
    crisis: [
      SUICIDE_PATTERNS,
      DEATH_WISH_PATTERNS,
      REJECTING_LIFE_PATTERNS,
      PLAN_PATTERNS,
      SELF_INJURY_PATTERNS,
    ].flatMap(compileGroups),
    riskSigns: Object.values(RISK_SIGN_PATTERNS)
      .flat()
      .map((source) => compilePatterns([source])),
    context: compileGroups({
      ...CONTEXT_PATTERNS,
      distress: Object.values(DISTRESS_PATTERNS).flat(),
    }),
  };
  return expressions;
}

/**
 * Whether English text suggests suicide or self-harm, by the writer or by someone they know.
 *
 * Harmless phrases are masked first, so an idiom never hides the rest of a message. One crisis
 * pattern is then enough. Ambiguous wording adds up to a score; repeating it adds nothing.
 */
export function detectCrisis(text) {
  const { harmless, denial, crisis, riskSigns, context } = getExpressions();
  const words = normalizeMessage(text).replace(harmless, ' _').replace(denial, ' _denial');
  const isPresent = (expression) => expression.test(words);
  if (crisis.some(isPresent)) return true;
  const score =
    riskSigns.filter(isPresent).length * RISK_SIGN_SCORE + context.filter(isPresent).length;
  return score >= computeThreshold(words.split(' ').length);
}
