import { mkdirSync } from 'node:fs';
import { hasAudioFiles, readRenderState, writeRenderState } from './generatedFiles.mjs';
import { renderTrack } from './renderTrack.mjs';
import { loadTrack, readCatalog } from './tracks.mjs';

const CONCURRENT_RENDER_COUNT = 3;

/** Loads the tracks with the given ids, or every track if ids is empty. */
export function selectTracks(paths, ids) {
  const catalog = readCatalog(paths);
  const unknownId = ids.find((id) => !catalog.some((session) => session.id === id));
  if (unknownId) throw new Error(`No session or timer has the id "${unknownId}".`);
  return catalog
    .filter(({ id }) => ids.length === 0 || ids.includes(id))
    .map((session) => loadTrack(paths, session));
}

export function findStaleTracks(paths, tracks) {
  const { manifest, captions } = readRenderState(paths);
  return tracks.filter(
    ({ session, sentences, inputHash }) =>
      manifest[session.id] !== inputHash ||
      !hasAudioFiles(paths, session) ||
      (sentences.length > 0 && !captions[session.id]),
  );
}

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
