import { createSeededRandom } from '../../../frontend/domain/random.js';
import { addSamples, createSilence, normalizeRms, toAmplitude } from '../samples.mjs';
import { synthesizeChime, synthesizePadChord } from './instruments.mjs';
import { synthesizeRain, synthesizeStream, synthesizeWaves, synthesizeWind } from './textures.mjs';

const CROSSFADE_SEC = 7;

// Chords are MIDI notes. Levels are RMS in dB relative to the pad. A chime sounds on a beat with
// the given probability.
const STYLES = {
  stress: {
    chords: [
      [50, 57, 64, 66],
      [47, 57, 62, 66],
      [55, 59, 62, 69],
      [45, 57, 62, 64],
    ],
    chordSec: 20,
    texture: { synthesize: synthesizeWaves, levelDb: -1 },
    chimes: { beatSec: 5, probability: 0.45, levelDb: -12 },
  },
  sleep: {
    chords: [
      [48, 55, 60, 64],
      [45, 55, 60, 64],
      [41, 53, 60, 67],
      [48, 55, 62, 64],
    ],
    chordSec: 30,
    texture: { synthesize: synthesizeRain, levelDb: -2 },
  },
  confidence: {
    chords: [
      [45, 52, 57, 64],
      [45, 54, 62, 66],
      [45, 52, 61, 64],
      [43, 55, 62, 69],
    ],
    chordSec: 18,
    texture: { synthesize: synthesizeWind, levelDb: -6 },
    chimes: { beatSec: 3, probability: 0.5, levelDb: -10 },
  },
  gratitude: {
    chords: [
      [53, 60, 64, 69],
      [46, 58, 62, 69],
      [50, 57, 65, 72],
      [48, 60, 64, 67],
    ],
    chordSec: 16,
    texture: { synthesize: synthesizeStream, levelDb: -8 },
    chimes: { beatSec: 1, probability: 0.35, levelDb: -6 },
  },
  motivation: {
    chords: [
      [55, 62, 67, 71],
      [52, 62, 67, 71],
      [48, 60, 67, 74],
      [50, 62, 66, 69],
    ],
    chordSec: 12,
    texture: { synthesize: synthesizeWind, levelDb: -14 },
    chimes: { beatSec: 0.75, probability: 0.85, levelDb: -4 },
  },
};

function synthesizePad({ durationSec }, { chords, chordSec }) {
  const pad = createSilence(durationSec);
  const chordClips = chords.map((chord) =>
    synthesizePadChord(chord, {
      durationSec: chordSec + CROSSFADE_SEC,
      crossfadeSec: CROSSFADE_SEC,
    }),
  );
  for (let index = 0; index * chordSec < durationSec; index += 1) {
    addSamples(pad, chordClips[index % chords.length], { startSec: index * chordSec });
  }
  return pad;
}

/** Each chime is an upper note of the loudest chord at that time, one octave higher. */
function synthesizeChimes({ durationSec, getRandom }, { chords, chordSec, chimes }) {
  const samples = createSilence(durationSec);
  const clipsByChord = chords.map((chord) =>
    chord.slice(1).map((note) => synthesizeChime(note + 12)),
  );
  for (let startSec = CROSSFADE_SEC; startSec < durationSec; startSec += chimes.beatSec) {
    if (getRandom() > chimes.probability) continue;
    const chordIndex = Math.floor((startSec - CROSSFADE_SEC / 2) / chordSec) % chords.length;
    const clips = clipsByChord[chordIndex];
    const clip = clips[Math.floor(getRandom(0, clips.length))];
    addSamples(samples, clip, { startSec, gain: getRandom(0.45, 1) });
  }
  return samples;
}

/**
 * The focus selects the style. The session's id seeds the key, the melody and the texture, so a
 * render is reproducible and no two sessions have the same background.
 */
export async function synthesizeBackground({ id, focus, durationSec }, { hasChimes }) {
  const context = { durationSec, getRandom: createSeededRandom(id) };
  const semitones = Math.floor(context.getRandom(-2, 3));
  const chords = STYLES[focus].chords.map((chord) => chord.map((note) => note + semitones));
  const style = { ...STYLES[focus], chords };

  const background = createSilence(durationSec);
  // The offset keeps the sum of the layers below full scale.
  const addLayer = (samples, levelDb) =>
    addSamples(background, normalizeRms(samples), { gain: toAmplitude(levelDb - 26) });
  addLayer(synthesizePad(context, style), 0);
  addLayer(await style.texture.synthesize(context), style.texture.levelDb);
  if (hasChimes && style.chimes) addLayer(synthesizeChimes(context, style), style.chimes.levelDb);
  return background;
}
