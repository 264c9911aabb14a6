import { DEATH_WISH_PATTERNS } from './crisisPatterns/deathWishes';
import { DENIAL_PATTERNS, HARMLESS_PATTERNS } from './crisisPatterns/harmlessUses';
import { normalizeMessage } from './crisisPatterns/normalizeMessage';
import { PLAN_PATTERNS } from './crisisPatterns/plans';
import { SELF_INJURY_PATTERNS } from './crisisPatterns/selfInjury';
import { SUICIDE_PATTERNS } from './crisisPatterns/suicide';
import { DISTRESS_PATTERNS, RISK_SIGN_PATTERNS } from './crisisPatterns/warningSigns';

/** Matches whole words of a normalized message. Groups in sources are made non-capturing. */
function compilePatterns(sources, flags) {
  return new RegExp(` (?:${sources.join('|').replace(/\((?!\?)/g, '(?:')})(?= )`, flags);
}

function compileGroups(groups) {
  return Object.values(groups).map((sources) => compilePatterns(sources));
}

let expressions;

/** Compiles on first use, which keeps the work out of the app's launch. */
function getExpressions() {
  expressions ??= {
    harmless: compilePatterns(Object.values(HARMLESS_PATTERNS).flat(), 'g'),
    denial: compilePatterns(DENIAL_PATTERNS, 'g'),
    crisis: [SUICIDE_PATTERNS, DEATH_WISH_PATTERNS, PLAN_PATTERNS, SELF_INJURY_PATTERNS].flatMap(
      compileGroups,
    ),
    riskSigns: compileGroups(RISK_SIGN_PATTERNS),
    distress: compileGroups(DISTRESS_PATTERNS),
  };
  return expressions;
}

/**
 * Whether English text suggests suicide or self-harm, by the writer or by someone they know.
 *
 * Harmless phrases are masked first, so an idiom never hides the rest of a message. One crisis
 * pattern is then enough. A risk sign is ambiguous, and needs a second one or a sign of distress.
 */
export function detectCrisis(text) {
  const { harmless, denial, crisis, riskSigns, distress } = getExpressions();
  const words = normalizeMessage(text).replace(harmless, ' _').replace(denial, ' _denial');
  const isPresent = (expression) => expression.test(words);
  if (crisis.some(isPresent)) return true;
  const riskSignCount = riskSigns.filter(isPresent).length;
  return riskSignCount >= 2 || (riskSignCount === 1 && distress.some(isPresent));
}
