const MIN_PAUSE_SCALE = 0.5;
const MAX_PAUSE_SCALE = 2;

const sum = (values) => values.reduce((total, value) => total + value, 0);
const roundToCentiseconds = (seconds) => Math.round(seconds * 100) / 100;

/**
 * Spreads sentences from startSec to endSec by scaling all flexible pauses by one factor. The
 * pause after the last sentence is dropped.
 *
 * @param {{text: string, speechSec: number, pauseSec: number, isPauseFlexible: boolean}[]} sentences
 * @returns {{captions: {startSec: number, endSec: number, text: string}[], pauseScale: number}}
 */
export function layOutSentences(sentences, { startSec, endSec }) {
  const pauses = sentences.slice(0, -1);
  const sumPauses = (isFlexible) =>
    sum(pauses.filter((item) => item.isPauseFlexible === isFlexible).map((item) => item.pauseSec));
  const fixedSec = sum(sentences.map((sentence) => sentence.speechSec)) + sumPauses(false);
  const availableSec = endSec - startSec - fixedSec;
  const pauseScale = availableSec / sumPauses(true);
  if (!(pauseScale >= MIN_PAUSE_SCALE && pauseScale <= MAX_PAUSE_SCALE)) {
    throw new Error(
      `${availableSec.toFixed(0)} s remain for ${sumPauses(true)} s of flexible pauses, which ` +
        `scale only from ${MIN_PAUSE_SCALE} to ${MAX_PAUSE_SCALE}. ` +
        'Change the script or durationSec.',
    );
  }

  let positionSec = startSec;
  const captions = sentences.map(({ text, speechSec, pauseSec, isPauseFlexible }) => {
    const caption = {
      startSec: roundToCentiseconds(positionSec),
      endSec: roundToCentiseconds(positionSec + speechSec),
      text,
    };
    positionSec += speechSec + pauseSec * (isPauseFlexible ? pauseScale : 1);
    return caption;
  });
  return { captions, pauseScale };
}
