import { synthesizeBackground } from './background/background.mjs';
import { BELL_DURATION_SEC, synthesizeBell } from './background/instruments.mjs';
import { filterSamples, measureLoudness } from './ffmpeg.mjs';
import {
  addSamples,
  applyEnvelope,
  applyFades,
  createSilence,
  easeInOut,
  normalizeRms,
  SAMPLE_RATE,
  toAmplitude,
} from './samples.mjs';

// Layers are mixed relative to a voice at this loudness. Mastering sets the final level.
const VOICE_LUFS = -24;
const BELL_LEVEL_LU = -5;
const BACKGROUND_LEVEL_LU = -15;
// A louder background would pass the loudness gate during long silences, and mastering would then
// raise the voice above that of the other sessions.
const LONG_SILENCE_BACKGROUND_LEVEL_LU = -20;
const DUCKING_DB = -5;
const DUCKING_RAMP_SEC = 1.5;
const SLEEP_VOICE_DECLINE_DB = -6;
const BELL_MARGIN_SEC = 0.5;

const VOICE_GRAPH = [
  '[0]highpass=80,deesser=i=0.3,acompressor=threshold=-26dB:ratio=2:attack=5,asplit[dry][send]',
  `anoisesrc=r=${SAMPLE_RATE}:d=1.2:seed=1,lowpass=3500,afade=out:d=1.2:curve=exp,adelay=20[room]`,
  '[send][room]afir=gtype=gn[wet]',
  '[dry][wet]amix=weights=1 0.07:normalize=0:duration=first',
].join(';');

/** A sleep session has no bell, and its background continues after the voice and fades slowly. */
function getStructure({ focus, kind }) {
  if (focus === 'sleep') return { hasBells: false, leadInSec: 6, leadOutSec: 35, fadeOutSec: 40 };
  return { hasBells: kind !== 'subliminal', leadInSec: 6, leadOutSec: 14, fadeOutSec: 14 };
}

export function getSpeechRange(session) {
  const { leadInSec, leadOutSec } = getStructure(session);
  return { startSec: leadInSec, endSec: session.durationSec - leadOutSec };
}

async function setLoudness(samples, loudnessLufs) {
  const gain = toAmplitude(loudnessLufs - (await measureLoudness(samples)));
  return applyEnvelope(samples, () => gain);
}

function addBells(samples, bell) {
  const durationSec = samples.length / SAMPLE_RATE;
  addSamples(samples, bell, { startSec: BELL_MARGIN_SEC });
  addSamples(samples, bell, { startSec: durationSec - BELL_DURATION_SEC - BELL_MARGIN_SEC });
}

function getDuckingGain(captions, timeSec) {
  const distanceSec = captions.reduce(
    (nearestSec, { startSec, endSec }) =>
      Math.min(nearestSec, Math.max(startSec - timeSec, timeSec - endSec)),
    Infinity,
  );
  // The first second is held down, so the background does not swell between close sentences.
  return toAmplitude(DUCKING_DB * (1 - easeInOut((distanceSec - 1) / DUCKING_RAMP_SEC)));
}

/** Returns a track of the session's length with clips[index] at captions[index].startSec. */
export async function mixVoice(session, { clips, captions }) {
  const isSleepSession = session.focus === 'sleep';
  const dryVoice = createSilence(session.durationSec);
  clips.forEach((clip, index) => {
    // Short sentences come out louder, which would startle a listener who is falling asleep.
    const samples = isSleepSession ? normalizeRms(clip, VOICE_LUFS) : clip;
    addSamples(dryVoice, samples, { startSec: captions[index].startSec });
  });
  // afir drops its last partial block, so its output is copied into a track of the exact length.
  const voice = createSilence(session.durationSec);
  addSamples(voice, await filterSamples(await setLoudness(dryVoice, VOICE_LUFS), VOICE_GRAPH));
  await setLoudness(voice, VOICE_LUFS);
  if (!isSleepSession) return voice;
  // The voice recedes during the second half.
  return applyEnvelope(voice, (timeSec) =>
    toAmplitude(SLEEP_VOICE_DECLINE_DB * easeInOut((2 * timeSec) / session.durationSec - 1)),
  );
}

export async function mixBackground(session) {
  // Chimes would compete with a guiding voice.
  const hasChimes = session.kind === 'subliminal';
  const background = await synthesizeBackground(session, { hasChimes });
  return applyFades(background, { fadeInSec: 4, fadeOutSec: getStructure(session).fadeOutSec });
}

export async function mixGuidedSession(session, { voice, captions }) {
  const levelLu =
    session.level === 'experienced' ? LONG_SILENCE_BACKGROUND_LEVEL_LU : BACKGROUND_LEVEL_LU;
  const mix = await setLoudness(await mixBackground(session), VOICE_LUFS + levelLu);
  applyEnvelope(mix, (timeSec) => getDuckingGain(captions, timeSec));
  addSamples(mix, voice);
  if (getStructure(session).hasBells) {
    addBells(mix, await setLoudness(synthesizeBell(), VOICE_LUFS + BELL_LEVEL_LU));
  }
  return mix;
}

/** Digital silence between the bells encodes to a few bytes for each frame. */
export function mixTimer({ durationSec }) {
  const mix = createSilence(durationSec);
  addBells(mix, synthesizeBell());
  return mix;
}
