import { applyEnvelope, applyFades, createSilence, easeInOut, SAMPLE_RATE } from '../samples.mjs';

const PAD_HARMONIC_GAINS = [1, 0.4, 0.16, 0.06];
const PAD_DETUNE_RATIO = 1.0018;

// Partials as [frequency ratio, gain, decay time constant in seconds]. The bowl's modes come in
// close pairs, whose beating gives a singing bowl its slow pulse.
const BOWL_PARTIALS = [
  [1, 0.6, 3.6],
  [1.004, 0.3, 3.6],
  [2.76, 0.34, 2.6],
  [2.769, 0.17, 2.6],
  [5.18, 0.14, 1.3],
  [8.2, 0.05, 0.6],
];
const CHIME_PARTIALS = [
  [1, 1, 1.1],
  [2, 0.2, 0.6],
  [4.01, 0.05, 0.25],
];
const BOWL_FREQUENCY_HZ = 330;
const CHIME_DURATION_SEC = 5;

export const BELL_DURATION_SEC = 12;

export function toFrequencyHz(midiNote) {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

/** Adds a damped sinusoid with a two-pole recurrence, which avoids Math.sin for each sample. */
export function addPartial(samples, { frequencyHz, gain, decaySec = Infinity }) {
  const angleStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  const damping = Math.exp(-1 / (decaySec * SAMPLE_RATE));
  const feedback = 2 * damping * Math.cos(angleStep);
  const dampingSquared = damping * damping;
  let previous = 0;
  let current = gain * Math.sin(angleStep);
  for (let index = 1; index < samples.length; index += 1) {
    samples[index] += current;
    const next = feedback * current - dampingSquared * previous;
    previous = current;
    current = next;
  }
}

function synthesizeStrike(partials, { frequencyHz, durationSec }) {
  const samples = createSilence(durationSec);
  for (const [ratio, gain, decaySec] of partials) {
    addPartial(samples, { frequencyHz: frequencyHz * ratio, gain, decaySec });
  }
  return applyFades(samples, { fadeInSec: 0.02, fadeOutSec: durationSec / 3 });
}

export function synthesizeBell() {
  return synthesizeStrike(BOWL_PARTIALS, {
    frequencyHz: BOWL_FREQUENCY_HZ,
    durationSec: BELL_DURATION_SEC,
  });
}

export function synthesizeChime(midiNote) {
  return synthesizeStrike(CHIME_PARTIALS, {
    frequencyHz: toFrequencyHz(midiNote),
    durationSec: CHIME_DURATION_SEC,
  });
}

/** Its fades have equal power, so chords that overlap by crossfadeSec keep a steady level. */
export function synthesizePadChord(midiNotes, { durationSec, crossfadeSec }) {
  const samples = createSilence(durationSec);
  for (const frequencyHz of midiNotes.map(toFrequencyHz)) {
    PAD_HARMONIC_GAINS.forEach((gain, index) => {
      const harmonicHz = frequencyHz * (index + 1);
      addPartial(samples, { frequencyHz: harmonicHz, gain });
      addPartial(samples, { frequencyHz: harmonicHz * PAD_DETUNE_RATIO, gain: gain * 0.35 });
    });
  }
  return applyEnvelope(samples, (timeSec) =>
    Math.sqrt(easeInOut(Math.min(timeSec, durationSec - timeSec) / crossfadeSec)),
  );
}
