/** Every signal is a mono Float32Array at this rate. The voice is low-passed at 11 kHz. */
export const SAMPLE_RATE = 24_000;

export function toSampleCount(seconds) {
  return Math.round(seconds * SAMPLE_RATE);
}

export function toAmplitude(decibels) {
  return 10 ** (decibels / 20);
}

export function createSilence(durationSec) {
  return new Float32Array(toSampleCount(durationSec));
}

export function decodeSamples(buffer) {
  return new Float32Array(new Uint8Array(buffer).buffer);
}

/** Rises from 0 to 1 along half a cosine as progress goes from 0 to 1, and is flat outside. */
export function easeInOut(progress) {
  if (progress <= 0) return 0;
  if (progress >= 1) return 1;
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

/** Adds source to target in place. Samples past the end of target are dropped. */
export function addSamples(target, source, { startSec = 0, gain = 1 } = {}) {
  const offset = toSampleCount(startSec);
  const sampleCount = Math.min(source.length, target.length - offset);
  for (let index = 0; index < sampleCount; index += 1) {
    target[offset + index] += source[index] * gain;
  }
}

const ENVELOPE_STEP_SAMPLES = 120;

/** Multiplies samples in place by getGain(timeSec), interpolated linearly in steps of 5 ms. */
export function applyEnvelope(samples, getGain) {
  let gain = getGain(0);
  for (let start = 0; start < samples.length; start += ENVELOPE_STEP_SAMPLES) {
    const nextGain = getGain((start + ENVELOPE_STEP_SAMPLES) / SAMPLE_RATE);
    const gainStep = (nextGain - gain) / ENVELOPE_STEP_SAMPLES;
    const end = Math.min(start + ENVELOPE_STEP_SAMPLES, samples.length);
    for (let index = start; index < end; index += 1) {
      samples[index] *= gain + gainStep * (index - start);
    }
    gain = nextGain;
  }
  return samples;
}

export function applyFades(samples, { fadeInSec, fadeOutSec }) {
  const durationSec = samples.length / SAMPLE_RATE;
  return applyEnvelope(
    samples,
    (timeSec) => easeInOut(timeSec / fadeInSec) * easeInOut((durationSec - timeSec) / fadeOutSec),
  );
}

/** Scales samples in place to an RMS level of levelDb, so that gains compare between sources. */
export function normalizeRms(samples, levelDb = 0) {
  let energy = 0;
  for (let index = 0; index < samples.length; index += 1) energy += samples[index] ** 2;
  const gain = toAmplitude(levelDb) * Math.sqrt(samples.length / energy);
  return applyEnvelope(samples, () => gain);
}
