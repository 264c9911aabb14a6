import { analyzeMessage } from './crisisPatterns/analyzeMessage';
import { computeProbability, extractFeatures } from './crisisPatterns/wordingModel';
import storedWeights from './crisisPatterns/wordingWeights.json';

const RISK_SIGN_SCORE = 2;
const BASE_THRESHOLD = 3;
// A longer message contains more ambiguous phrases by chance, so its threshold is higher.
const WORDS_PER_THRESHOLD_POINT = 35;
const MAX_THRESHOLD = 6;
const MIN_CRISIS_PROBABILITY = 0.6;

let weights;

function hasSeveralWarningSigns({ words, riskSignNames, contextNames }) {
  const lengthPoints = Math.floor(words.length / WORDS_PER_THRESHOLD_POINT);
  const threshold = Math.min(BASE_THRESHOLD + lengthPoints, MAX_THRESHOLD);
  return riskSignNames.length * RISK_SIGN_SCORE + contextNames.length >= threshold;
}

function hasCrisisWording(analysis) {
  weights ??= new Map(Object.entries(storedWeights));
  return computeProbability(extractFeatures(analysis), weights) >= MIN_CRISIS_PROBABILITY;
}

/** Whether English text suggests suicide or self-harm, by the writer or by someone they know. */
export function detectCrisis(text) {
  const analysis = analyzeMessage(text);
  return analysis.isExplicit || hasSeveralWarningSigns(analysis) || hasCrisisWording(analysis);
}
