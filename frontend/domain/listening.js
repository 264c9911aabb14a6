/**
 * Measures audio actually played, from a player's status events alone. The lock screen seeks
 * without telling the app, and Android suspends JavaScript timers while it is locked.
 *
 * @typedef {'playing' | 'buffering' | 'paused' | 'finished' | 'failed'} PlaybackState
 * @typedef {{state: PlaybackState, positionSec: number}} PlaybackStatus
 */

export const STATUS_INTERVAL_MS = 500;

// A position change up to this size is playback whenever it arrives, so that events which were
// queued and then delivered together lose nothing. Every seek button moves further.
const MAX_STEP_MS = 4 * STATUS_INTERVAL_MS;

export function createListeningMeter(instant) {
  return { listenedMs: 0, positionMs: 0, state: 'buffering', instant };
}

function computePlayedMs(meter, advanceMs, instant) {
  if (advanceMs >= 0 && advanceMs <= MAX_STEP_MS) return advanceMs;
  if (meter.state !== 'playing') return 0;
  const elapsedMs = Math.max(0, instant - meter.instant);
  // After a gap between events, the elapsed time explains the advance.
  if (advanceMs > 0 && advanceMs <= elapsedMs + MAX_STEP_MS) return advanceMs;
  // A seek: only the audio between the previous event and the seek was played.
  return Math.min(elapsedMs, Math.max(advanceMs, MAX_STEP_MS));
}

/**
 * Returns the meter after a status that arrived at instant. A file's length differs slightly from
 * durationSec, so the end of the file is read as durationSec.
 * @param {PlaybackStatus} status
 */
export function advanceListeningMeter(meter, { state, positionSec }, instant, durationSec) {
  // A failed iOS player reports position 0.
  if (state === 'failed') return { ...meter, state, instant };
  const boundedSec = state === 'finished' ? durationSec : Math.min(positionSec, durationSec);
  const advanceMs = Math.round(boundedSec * 1000) - meter.positionMs;
  // Players report a slightly earlier position around a pause. It must not be counted twice.
  if (advanceMs < 0 && advanceMs > -STATUS_INTERVAL_MS) return { ...meter, state, instant };
  return {
    listenedMs: meter.listenedMs + computePlayedMs(meter, advanceMs, instant),
    positionMs: meter.positionMs + advanceMs,
    state,
    instant,
  };
}

/** Rounds down, except at the end of the track, where timing error must not cost a minute. */
export function getListenedSec({ listenedMs, state }) {
  return state === 'finished' ? Math.round(listenedMs / 1000) : Math.floor(listenedMs / 1000);
}
