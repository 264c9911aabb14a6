import path from 'node:path';
import { masterToFile, OUTPUT_FORMATS } from './mastering.mjs';
import { getSpeechRange, mixBackground, mixGuidedSession, mixTimer, mixVoice } from './mixing.mjs';
import { SAMPLE_RATE } from './samples.mjs';
import { loadRecordedClips } from './speech/recordedVoice.mjs';
import { synthesizeClips } from './speech/syntheticVoice.mjs';
import { layOutSentences } from './timeline.mjs';

const AFFIRMATION_REPEAT_COUNT = 3;

async function prepareSpeech({ session, sentences, pronunciations, recordingFiles }, paths) {
  const texts = sentences.map((sentence) => sentence.text);
  const clips =
    recordingFiles.length > 0
      ? await loadRecordedClips(texts, recordingFiles)
      : await synthesizeClips(texts, { pronunciations, cacheDirectory: paths.cacheDirectory });
  const timedSentences = sentences.map((sentence, index) => ({
    ...sentence,
    speechSec: clips[index].length / SAMPLE_RATE,
  }));

  const repeatCount = session.kind === 'subliminal' ? AFFIRMATION_REPEAT_COUNT : 1;
  const repeatItems = (items) => Array(repeatCount).fill(items).flat();
  const layout = layOutSentences(repeatItems(timedSentences), getSpeechRange(session));
  return { ...layout, clips: repeatItems(clips) };
}

/**
 * Writes the track's audio files.
 *
 * @returns {Promise<{captions?: object[], pauseScale?: number}>} Both are absent for a timer.
 */
export async function renderTrack(track, paths) {
  const { session } = track;
  const writeAudio = (samples, fileName, format) =>
    masterToFile(samples, path.join(paths.audioDirectory, fileName), format);

  if (session.kind === 'timer') {
    await writeAudio(mixTimer(session), session.audioFile, OUTPUT_FORMATS.timer);
    return {};
  }

  const { clips, captions, pauseScale } = await prepareSpeech(track, paths);
  const voice = await mixVoice(session, { clips, captions });
  if (session.kind === 'subliminal') {
    await writeAudio(voice, session.voiceFile, OUTPUT_FORMATS.voice);
    await writeAudio(await mixBackground(session), session.audioFile, OUTPUT_FORMATS.session);
  } else {
    const mix = await mixGuidedSession(session, { voice, captions });
    const isSparse = session.focus === 'sleep' || session.level === 'experienced';
    const format = isSparse ? OUTPUT_FORMATS.sparseSession : OUTPUT_FORMATS.session;
    await writeAudio(mix, session.audioFile, format);
  }
  return { captions, pauseScale };
}
