import { DEATH_WISH_PATTERNS } from './deathWishes';
import { DENIAL_PATTERNS, HARMLESS_PATTERNS } from './harmlessUses';
import { normalizeMessage } from './normalizeMessage';
import { PLAN_PATTERNS } from './plans';
import { REJECTING_LIFE_PATTERNS } from './rejectingLife';
import { SELF_INJURY_PATTERNS } from './selfInjury';
import { SUICIDE_PATTERNS } from './suicide';
import { CONTEXT_PATTERNS, DISTRESS_PATTERNS, RISK_SIGN_PATTERNS } from './warningSigns';

/** Matches whole words of a normalized message. Groups in sources are made non-capturing. */
function compilePatterns(sources, flags) {
  return new RegExp(` (?:${sources.join('|').replace(/\((?!\?)/g, '(?:')})(?= )`, flags);
}

function compileGroups(groups) {
  return Object.entries(groups).map(([name, sources]) => ({
    name,
    expression: compilePatterns(sources),
  }));
}

let expressions;

/** Compiles on first use, which keeps the work out of the app's launch. */
function getExpressions() {
  expressions ??= {
    harmless: compilePatterns(Object.values(HARMLESS_PATTERNS).flat(), 'g'),
    denial: compilePatterns(DENIAL_PATTERNS, 'g'),
    explicitGroups: [
      SUICIDE_PATTERNS,
      DEATH_WISH_PATTERNS,
      REJECTING_LIFE_PATTERNS,
      PLAN_PATTERNS,
      SELF_INJURY_PATTERNS,
    ].flatMap(compileGroups),
    riskSignGroups: compileGroups(RISK_SIGN_PATTERNS),
    contextGroups: compileGroups({
      ...CONTEXT_PATTERNS,
      distress: Object.values(DISTRESS_PATTERNS).flat(),
    }),
  };
  return expressions;
}

/**
 * Returns the normalized words, whether an explicit pattern matches, and the names of the ambiguous
 * groups that do. Harmless phrases are masked first, so an idiom never hides the rest of a message.
 */
export function analyzeMessage(text) {
  const { harmless, denial, explicitGroups, riskSignGroups, contextGroups } = getExpressions();
  const maskedText = normalizeMessage(text).replace(harmless, ' _').replace(denial, ' _denial');
  const listMatches = (groups) =>
    groups.filter(({ expression }) => expression.test(maskedText)).map(({ name }) => name);
  return {
    words: maskedText.trim().split(' '),
    isExplicit: explicitGroups.some(({ expression }) => expression.test(maskedText)),
    riskSignNames: listMatches(riskSignGroups),
    contextNames: listMatches(contextGroups),
  };
}
