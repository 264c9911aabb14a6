import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { computeSha256 } from '../../files.mjs';
import { runProgram } from '../runProgram.mjs';
import { decodeSamples, SAMPLE_RATE } from '../samples.mjs';
import { decodeClip } from './clips.mjs';
import { analyzeTexts } from './festival.mjs';

const SPEECH_RATE = 0.7;
const CROSSOVER_HZ = 4500;
// Their lexicon entries are a strong and a weak form of one word, so either is correct.
const WEAK_FORM_WORDS = ['a', 'to'];

// The vocoder's pulse excitation buzzes at high frequencies. Input 0 is the normal render and
// input 1 is excited by noise only; the second replaces the first above the crossover.
const CROSSOVER_GRAPH = [
  `[0]lowpass=${CROSSOVER_HZ},lowpass=${CROSSOVER_HZ}[low]`,
  `[1]highpass=${CROSSOVER_HZ},highpass=${CROSSOVER_HZ}[high]`,
  '[low][high]amix=normalize=0,equalizer=f=220:g=1.5,highshelf=f=6000:g=-4,lowpass=11000',
].join(';');

async function synthesizeLabels(labelFile, voiceFile) {
  const voicedFile = `${labelFile}.voiced.wav`;
  const unvoicedFile = `${labelFile}.unvoiced.wav`;
  const args = ['-m', voiceFile, '-r', String(SPEECH_RATE)];
  await runProgram('hts_engine', [...args, '-ow', voicedFile, labelFile]);
  await runProgram('hts_engine', [...args, '-u', '1.0', '-ow', unvoicedFile, labelFile]);
  return decodeClip([voicedFile, unvoicedFile], CROSSOVER_GRAPH);
}

/** The cache key covers the labels, so an edit to a script synthesizes only changed sentences. */
async function loadClip(labelFile, { voiceFile, cacheDirectory }) {
  const labels = await readFile(labelFile, 'utf8');
  const cacheKey = computeSha256([labels, SPEECH_RATE, SAMPLE_RATE, CROSSOVER_GRAPH].join('\n'));
  const cacheFile = path.join(cacheDirectory, `${cacheKey}.f32`);
  if (!existsSync(cacheFile)) {
    // The rename keeps an interrupted write out of the cache.
    await writeFile(`${labelFile}.f32`, await synthesizeLabels(labelFile, voiceFile));
    await rename(`${labelFile}.f32`, cacheFile);
  }
  return decodeSamples(await readFile(cacheFile));
}

async function withAnalysis(texts, { pronunciations, cacheDirectory }, handleAnalysis) {
  await mkdir(cacheDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(cacheDirectory, 'labels-'));
  try {
    return await handleAnalysis(await analyzeTexts(texts, { pronunciations, outputDirectory }));
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

/** @returns {Promise<Float32Array[]>} One clip for each text. */
export function synthesizeClips(texts, { pronunciations, cacheDirectory }) {
  return withAnalysis(texts, { pronunciations, cacheDirectory }, async (analysis) => {
    const clips = [];
    for (const labelFile of analysis.labelFiles) {
      clips.push(await loadClip(labelFile, { voiceFile: analysis.voiceFile, cacheDirectory }));
    }
    return clips;
  });
}

/** Returns the homographs and the words outside the lexicon that have no pronunciation entry. */
export function findUncertainWords(texts, { pronunciations, cacheDirectory }) {
  const settledWords = new Set([...WEAK_FORM_WORDS, ...Object.keys(pronunciations)]);
  return withAnalysis(texts, { pronunciations, cacheDirectory }, ({ words }) =>
    words.filter(
      ({ word, entryCount, phones }) =>
        entryCount !== 1 && phones !== '' && !settledWords.has(word),
    ),
  );
}
