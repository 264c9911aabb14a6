/** A subliminal track's voice level is a percentage of the music's gain. */
export const MAX_VOICE_PERCENT = 15;
export const DEFAULT_VOICE_PERCENT = 8;

/** NaN becomes 0: a native player would read it as an invalid or a full volume. */
export function clampVoicePercent(percent) {
  return Math.min(Math.max(Math.round(percent) || 0, 0), MAX_VOICE_PERCENT);
}
