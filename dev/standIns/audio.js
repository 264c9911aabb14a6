import { preload } from 'expo-audio';
import { AUDIO_ASSETS } from '../../frontend/content/audioAssets';
import { findSession, RESET_SESSION_ID } from '../../frontend/content/catalog';
import { createAudio } from '../../frontend/device/audio';

// Keeps the downloads from competing with the fonts and the database engine.
const LIBRARY_PRELOAD_DELAY_MS = 3000;

/**
 * The real adapter. A phone has its audio bundled, so the preview downloads every file and then
 * plays without a network. "?audio=error" makes each track fail to start.
 */
export function createPreviewAudio(options) {
  const { [findSession(RESET_SESSION_ID).audioFile]: resetAsset, ...otherAssets } = AUDIO_ASSETS;
  preload(resetAsset);
  setTimeout(
    () => Object.values(otherAssets).forEach((asset) => preload(asset)),
    LIBRARY_PRELOAD_DELAY_MS,
  );

  const audio = createAudio();
  if (options.get('audio') !== 'error') return audio;
  return { ...audio, startTrack: () => Promise.reject(new Error('Simulated audio error')) };
}
