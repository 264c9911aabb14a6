import fs from 'node:fs';
import path from 'node:path';
import { AUDIO_ASSETS } from '../../frontend/content/audioAssets';
import captions from '../../frontend/content/captions.json';
import { SESSIONS, TIMERS } from '../../frontend/content/catalog';
import { filterFiles, measureFile } from '../../tools/audio/ffmpeg.mjs';
import { resolvePaths } from '../../tools/audio/paths.mjs';
import { findStaleTracks } from '../../tools/audio/renderState.mjs';
import { listAudioFiles, selectTracks } from '../../tools/audio/tracks.mjs';
import { ROOT_DIRECTORY } from './support/project';

const paths = resolvePaths(ROOT_DIRECTORY);
const tracks = selectTracks(paths, []);
const audioFiles = [...SESSIONS, ...TIMERS].flatMap((session) =>
  listAudioFiles(session).map((fileName) => ({
    fileName,
    durationSec: session.durationSec,
    targetLufs: session.kind === 'timer' ? -22 : -18,
  })),
);
const fileNames = audioFiles.map(({ fileName }) => fileName).sort();

const resolveAudioFile = (fileName) => path.join(paths.audioDirectory, fileName);

async function measurePeak(fileName, startSec, endSec) {
  const samples = await filterFiles([resolveAudioFile(fileName)], `atrim=${startSec}:${endSec}`);
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

test('the audio directory holds exactly the files of the catalog', () => {
  const names = fs.readdirSync(paths.audioDirectory).filter((name) => !name.startsWith('.'));

  expect(names.sort()).toEqual(fileNames);
});

test('every file is bundled', () => {
  expect(Object.keys(AUDIO_ASSETS).sort()).toEqual(fileNames);
});

test('the files total at most 80 MB', () => {
  const byteCounts = fileNames.map((fileName) => fs.statSync(resolveAudioFile(fileName)).size);

  expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThanOrEqual(80e6);
});

test('every track was rendered from its current script', () => {
  expect(findStaleTracks(paths, tracks).map(({ session }) => session.id)).toEqual([]);
});

test.concurrent.each(audioFiles)(
  '$fileName has its duration and loudness, and does not clip',
  async ({ fileName, durationSec, targetLufs }) => {
    const measured = await measureFile(resolveAudioFile(fileName));

    // Within 0.05 s, which also makes the two files of a subliminal equally long.
    expect(measured.durationSec).toBeCloseTo(durationSec, 1);
    expect(Math.abs(measured.loudnessLufs - targetLufs)).toBeLessThanOrEqual(2);
    expect(measured.truePeakDb).toBeLessThanOrEqual(-1);
  },
);

describe.each(tracks.filter(({ session }) => session.kind !== 'timer'))(
  'the captions of $session.id',
  ({ session, sentences }) => {
    test('are the sentences of its script', () => {
      const texts = sentences.map((sentence) => sentence.text);
      const expected = session.kind === 'subliminal' ? [...texts, ...texts, ...texts] : texts;

      expect(captions[session.id].map((caption) => caption.text)).toEqual(expected);
    });

    test('fit the track without overlap', () => {
      const captionTimes = captions[session.id].flatMap((item) => [item.startSec, item.endSec]);
      const times = [0, ...captionTimes, session.durationSec];

      expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
    });
  },
);

test.each(SESSIONS.filter(({ focus }) => focus === 'sleep'))(
  '$id fades out with no bell',
  async ({ audioFile, durationSec }) => {
    expect(await measurePeak(audioFile, durationSec - 13, durationSec)).toBeLessThan(0.15);
    expect(await measurePeak(audioFile, durationSec - 2, durationSec)).toBeLessThan(0.01);
  },
);

test.each(TIMERS)('$id rings at its start and before its end', async (timer) => {
  const { audioFile, durationSec } = timer;

  expect(await measurePeak(audioFile, 0, 2)).toBeGreaterThan(0.2);
  expect(await measurePeak(audioFile, durationSec - 13, durationSec - 11)).toBeGreaterThan(0.2);
});

test('a timer is silent between its bells', async () => {
  const [{ audioFile, durationSec }] = TIMERS;

  expect(await measurePeak(audioFile, 13, durationSec - 13)).toBe(0);
});
