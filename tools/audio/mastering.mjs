import { encodeAac, measureFile, measureLoudness } from './ffmpeg.mjs';

const MAX_TRUE_PEAK_DB = -1;
const LOUDNESS_TOLERANCE_LU = 2;

export const OUTPUT_FORMATS = {
  session: { loudnessLufs: -18, bitRate: 48_000 },
  // Silences lower the integrated loudness, so this target gives the voice its usual level.
  sparseSession: { loudnessLufs: -19.5, bitRate: 48_000 },
  voice: { loudnessLufs: -18, bitRate: 32_000 },
  // The loudness of a timer is that of the bell alone.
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
