import { encodeAac, measureFile, measureLoudness } from './ffmpeg.mjs';

export const MAX_TRUE_PEAK_DB = -1;
export const LOUDNESS_TOLERANCE_LU = 2;

// A timer is quieter because its loudness is that of the bell alone.
export const OUTPUT_FORMATS = {
  session: { loudnessLufs: -18, bitRate: 48_000 },
  voice: { loudnessLufs: -18, bitRate: 32_000 },
  timer: { loudnessLufs: -22, bitRate: 48_000 },
};

// -3.1 dBFS leaves room for the overshoot that AAC coding adds.
const LIMITER = 'alimiter=limit=0.7:level=false';

/** Applies one constant gain, which keeps silences quiet, encodes the file and verifies it. */
export async function masterToFile(samples, file, { loudnessLufs, bitRate }) {
  const gainDb = loudnessLufs - (await measureLoudness(samples));
  await encodeAac(samples, { file, bitRate, filter: `volume=${gainDb.toFixed(1)}dB,${LIMITER}` });

  const measured = await measureFile(file);
  const isLoudnessValid = Math.abs(measured.loudnessLufs - loudnessLufs) <= LOUDNESS_TOLERANCE_LU;
  if (!isLoudnessValid || measured.truePeakDb > MAX_TRUE_PEAK_DB) {
    throw new Error(
      `${file} measures ${measured.loudnessLufs} LUFS and ${measured.truePeakDb} dBTP; ` +
        `expected ${loudnessLufs} LUFS and at most ${MAX_TRUE_PEAK_DB} dBTP.`,
    );
  }
}
