import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { decodeClip } from './clips.mjs';

// Downmixing to an integer format makes FFmpeg normalize the channel gains, so it cannot clip.
const DOWNMIX = 'aformat=sample_fmts=s32:channel_layouts=mono';

/** Returns the recordings in numeric order (2.wav before 10.wav), or none without a directory. */
export function listRecordings(directory) {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => /^[^.].*\.(wav|flac|aiff?|m4a|mp3)$/i.test(fileName))
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((fileName) => path.join(directory, fileName));
}

/** @returns {Promise<Float32Array[]>} One clip for each text. */
export async function loadRecordedClips(texts, recordingFiles) {
  if (recordingFiles.length !== texts.length) {
    throw new Error(
      `${path.dirname(recordingFiles[0])} has ${recordingFiles.length} recordings, ` +
        `but the script has ${texts.length} sentences.`,
    );
  }
  const clips = [];
  for (const file of recordingFiles) {
    const clip = await decodeClip([file], DOWNMIX);
    if (clip.length === 0) throw new Error(`${file} contains only silence.`);
    clips.push(clip);
  }
  return clips;
}
