import { filterFiles } from '../ffmpeg.mjs';
import {
  addSamples,
  applyEnvelope,
  applyFades,
  createSilence,
  easeInOut,
  normalizeRms,
  SAMPLE_RATE,
} from '../samples.mjs';
import { addPartial } from './instruments.mjs';

// Six waves a minute, which is also a slow, comfortable breathing rate.
const WAVE_PERIOD_SEC = 10;
const DROP_DURATION_SEC = 0.08;

async function synthesizeNoise({ durationSec, getRandom }, { lowHz, highHz }) {
  const seed = Math.floor(getRandom(0, 2 ** 31));
  const source = `anoisesrc=color=pink:r=${SAMPLE_RATE}:d=${durationSec}:seed=${seed}`;
  return normalizeRms(await filterFiles([], `${source},highpass=${lowHz},lowpass=${highHz}`));
}

/** Returns a function of time that glides between random values, one for each stepSec. */
function createDrift({ durationSec, getRandom }, { stepSec, min, max }) {
  const values = Array.from({ length: durationSec / stepSec + 3 }, () => getRandom(min, max));
  return (timeSec) => {
    const index = Math.floor(timeSec / stepSec);
    const progress = easeInOut(timeSec / stepSec - index);
    return values[index] + (values[index + 1] - values[index]) * progress;
  };
}

/** Scatters short damped tones, which the ear takes for drops of water. Most are quiet. */
function synthesizeDrops({ durationSec, getRandom }, { dropsPerSec, lowHz, highHz, decaySec }) {
  const samples = createSilence(durationSec);
  for (let count = 0; count < durationSec * dropsPerSec; count += 1) {
    const drop = createSilence(DROP_DURATION_SEC);
    addPartial(drop, { frequencyHz: getRandom(lowHz, highHz), gain: getRandom() ** 2, decaySec });
    applyFades(drop, { fadeInSec: decaySec, fadeOutSec: DROP_DURATION_SEC / 2 });
    addSamples(samples, drop, { startSec: getRandom(0, durationSec) });
  }
  return normalizeRms(samples);
}

export async function synthesizeWaves(context) {
  const getHeight = createDrift(context, { stepSec: 13, min: 0.65, max: 1 });
  const getSwell = (timeSec) => {
    const phase = (timeSec / WAVE_PERIOD_SEC) % 1;
    return easeInOut(Math.min(phase / 0.4, (1 - phase) / 0.6)) * getHeight(timeSec);
  };
  const surf = await synthesizeNoise(context, { lowHz: 90, highHz: 700 });
  const foam = await synthesizeNoise(context, { lowHz: 700, highHz: 4000 });
  applyEnvelope(surf, (timeSec) => 0.25 + getSwell(timeSec));
  applyEnvelope(foam, (timeSec) => 0.04 + 0.5 * getSwell(Math.max(0, timeSec - 1)) ** 2);
  addSamples(surf, foam);
  return surf;
}

export async function synthesizeRain(context) {
  const rain = await synthesizeNoise(context, { lowHz: 250, highHz: 3600 });
  const drops = { dropsPerSec: 45, lowHz: 1200, highHz: 4200, decaySec: 0.002 };
  addSamples(rain, synthesizeDrops(context, drops), { gain: 0.25 });
  return applyEnvelope(rain, createDrift(context, { stepSec: 17, min: 0.8, max: 1 }));
}

export async function synthesizeStream(context) {
  const water = await synthesizeNoise(context, { lowHz: 350, highHz: 2400 });
  const bubbles = { dropsPerSec: 70, lowHz: 450, highHz: 1700, decaySec: 0.008 };
  applyEnvelope(water, createDrift(context, { stepSec: 0.15, min: 0.75, max: 1 }));
  addSamples(water, synthesizeDrops(context, bubbles), { gain: 0.45 });
  return water;
}

export async function synthesizeWind(context) {
  const getGust = createDrift(context, { stepSec: 6, min: 0.3, max: 1 });
  const air = await synthesizeNoise(context, { lowHz: 150, highHz: 550 });
  const leaves = await synthesizeNoise(context, { lowHz: 1200, highHz: 3500 });
  applyEnvelope(air, getGust);
  applyEnvelope(leaves, (timeSec) => 0.3 * getGust(timeSec) ** 3);
  addSamples(air, leaves);
  return air;
}
