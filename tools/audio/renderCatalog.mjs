import { mkdirSync } from 'node:fs';
import { readRenderState, writeRenderState } from './renderState.mjs';
import { renderTrack } from './renderTrack.mjs';
import { readCatalog } from './tracks.mjs';

const CONCURRENT_RENDER_COUNT = 3;

/**
 * Renders the tracks and calls onResult({id, pauseScale, error}) for each. A failed track does not
 * stop the others. The state is written after each track, so an interrupted run resumes.
 */
export async function renderTracks(paths, tracks, onResult) {
  const catalog = readCatalog(paths);
  const state = readRenderState(paths);
  const queue = [...tracks];
  mkdirSync(paths.audioDirectory, { recursive: true });

  async function drainQueue() {
    for (let track = queue.shift(); track; track = queue.shift()) {
      const { id } = track.session;
      // The track is stale while its files are being overwritten.
      delete state.manifest[id];
      writeRenderState(paths, catalog, state);
      try {
        const { captions, pauseScale } = await renderTrack(track, paths);
        state.captions[id] = captions;
        state.manifest[id] = track.inputHash;
        writeRenderState(paths, catalog, state);
        onResult({ id, pauseScale });
      } catch (error) {
        onResult({ id, error });
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_RENDER_COUNT }, drainQueue));
  writeRenderState(paths, catalog, state);
}
