// A caption stays up briefly after its speech, so that a short sentence can be read.
const CAPTION_HOLD_SEC = 4;

/** captions are {startSec, endSec, text} in playback order. Returns null during a silence. */
export function findCaptionText(captions, positionSec, holdSec = CAPTION_HOLD_SEC) {
  const caption = captions.findLast(({ startSec }) => startSec <= positionSec);
  return caption && positionSec < caption.endSec + holdSec ? caption.text : null;
}

/** A subliminal track repeats its affirmations; this lists each once. */
export function listDistinctTexts(captions) {
  return [...new Set(captions.map((caption) => caption.text))];
}

/** Formats whole seconds as "m:ss". */
export function formatTrackTime(totalSec) {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}
