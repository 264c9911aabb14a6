import { readFileSync } from 'node:fs';
import path from 'node:path';
import { computeSha256, readJson, readText } from '../files.mjs';
import { parseScript } from './script.mjs';
import { listRecordings } from './speech/recordedVoice.mjs';

/** Increment it after a change to the renderer that alters the sound, to render every track. */
const RENDERER_VERSION = 1;

export function listAudioFiles({ audioFile, voiceFile }) {
  return voiceFile ? [audioFile, voiceFile] : [audioFile];
}

export function getScriptFile(paths, sessionId) {
  return path.join(paths.scriptDirectory, `${sessionId}.txt`);
}

function readSentences(paths, { id, kind, focus }) {
  const fileName = getScriptFile(paths, id);
  const defaultPauseSec = kind === 'hypnosis' || focus === 'sleep' ? 3 : 2;
  return parseScript(readText(fileName), { fileName, defaultPauseSec });
}

function selectPronunciations(pronunciations, sentences) {
  const words = new Set(
    sentences.flatMap(({ text }) =>
      text
        .toLowerCase()
        .replaceAll('’', "'")
        .match(/[a-z']+/g),
    ),
  );
  return Object.fromEntries(Object.entries(pronunciations).filter(([word]) => words.has(word)));
}

/**
 * Reads everything that determines the sound of a session or timer. inputHash changes exactly when
 * the track needs a new render: a title or a comment in the script is not part of it.
 */
function loadTrack(paths, session) {
  const sentences = session.kind === 'timer' ? [] : readSentences(paths, session);
  const pronunciations = selectPronunciations(readJson(paths.pronunciationsFile), sentences);
  const recordingFiles = listRecordings(path.join(paths.narrationDirectory, session.id));
  const inputHash = computeSha256(
    JSON.stringify([
      RENDERER_VERSION,
      [session.kind, session.focus, session.level, session.durationSec],
      sentences,
      pronunciations,
      recordingFiles.map((file) => computeSha256(readFileSync(file))),
    ]),
  );
  return { session, sentences, pronunciations, recordingFiles, inputHash };
}

export function readCatalog(paths) {
  return [...readJson(paths.sessionsFile), ...readJson(paths.timersFile)];
}

/** Loads the tracks with the given ids, or every track if ids is empty. */
export function selectTracks(paths, ids) {
  const catalog = readCatalog(paths);
  const unknownId = ids.find((id) => !catalog.some((session) => session.id === id));
  if (unknownId) throw new Error(`No session or timer has the id "${unknownId}".`);
  return catalog
    .filter(({ id }) => ids.length === 0 || ids.includes(id))
    .map((session) => loadTrack(paths, session));
}
