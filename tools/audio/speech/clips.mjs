import { filterFiles } from '../ffmpeg.mjs';

const TRIM_START = 'silenceremove=start_periods=1:start_threshold=-55dB:start_silence=0.05';
const TRIM_AND_REVERSE = `${TRIM_START},afade=in:d=0.02,areverse`;

/** Decodes one sentence through filterGraph and removes the silence at both ends. */
export function decodeClip(files, filterGraph) {
  return filterFiles(files, `${filterGraph},${TRIM_AND_REVERSE},${TRIM_AND_REVERSE}`);
}
