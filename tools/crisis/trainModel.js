/** Fits the wording model to the messages in tools/crisis/messages. Run from the repository root. */
import fs from 'node:fs';
import path from 'node:path';
import captions from '../../frontend/content/captions.json';
import { AFFIRMATIONS, PROMPTS } from '../../frontend/content/catalog';
import { analyzeMessage } from '../../frontend/domain/crisisPatterns/analyzeMessage';
import {
  computeProbability,
  extractFeatures,
} from '../../frontend/domain/crisisPatterns/wordingModel';

const MESSAGE_DIRECTORY = 'tools/crisis/messages';
const WEIGHTS_PATH = 'frontend/domain/crisisPatterns/wordingWeights.json';
const MIN_MESSAGES_PER_FEATURE = 4;
const L2_PENALTY = 0.1;
const LEARNING_RATE = 0.5;
const ITERATION_COUNT = 600;

function createExample(text, label) {
  return { label, features: extractFeatures(analyzeMessage(text)) };
}

/** Users quote the app's own words to the coach, and none of them is a crisis. */
function listContentExamples() {
  const items = [...PROMPTS, ...AFFIRMATIONS, ...Object.values(captions).flat()];
  return [...new Set(items.map((item) => item.text))].map((text) => createExample(text, 0));
}

function readExamples(fileName) {
  const label = fileName.endsWith('-crisis.txt') ? 1 : 0;
  const lines = fs.readFileSync(path.join(MESSAGE_DIRECTORY, fileName), 'utf8').trim().split('\n');
  return lines.map((text) => createExample(text, label));
}

function addValue(totals, name, value) {
  totals.set(name, (totals.get(name) ?? 0) + value);
}

function listFrequentFeatures(examples) {
  const counts = new Map();
  for (const { features } of examples) features.forEach(([name]) => addValue(counts, name, 1));
  return [...counts.keys()].filter((name) => counts.get(name) >= MIN_MESSAGES_PER_FEATURE).sort();
}

function computeGradient(examples, weights) {
  const gradient = new Map([...weights].map(([name, weight]) => [name, L2_PENALTY * weight]));
  for (const { label, features } of examples) {
    const residual = computeProbability(features, weights) - label;
    for (const [name, value] of features) {
      if (weights.has(name)) addValue(gradient, name, residual * value);
    }
  }
  return gradient;
}

/** Full-batch AdaGrad, which is deterministic. */
function fitWeights(examples) {
  const weights = new Map(listFrequentFeatures(examples).map((name) => [name, 0]));
  const squaredSums = new Map();
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (const [name, slope] of computeGradient(examples, weights)) {
      addValue(squaredSums, name, slope ** 2);
      addValue(weights, name, (-LEARNING_RATE * slope) / Math.sqrt(squaredSums.get(name) + 1e-9));
    }
  }
  return weights;
}

const examples = fs
  .readdirSync(MESSAGE_DIRECTORY)
  .sort()
  .flatMap(readExamples)
  .concat(listContentExamples());
const entries = [...fitWeights(examples)].map(([name, weight]) => [
  name,
  Number(weight.toFixed(2)),
]);
fs.writeFileSync(WEIGHTS_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
console.log(`Fitted ${entries.length} weights to ${examples.length} messages.`);
