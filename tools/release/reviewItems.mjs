import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getScriptFile, listAudioFiles } from '../audio/tracks.mjs';
import { computeSha256, readJson, readText } from '../files.mjs';

const APP_CONTENT_FILES = [
  'frontend/content/sessions.json',
  'frontend/content/prompts.json',
  'frontend/content/affirmations.json',
];
const COACH_CONTENT_DIRECTORY = 'backend/app/content';
const GENERATED_COACH_FILE = `${COACH_CONTENT_DIRECTORY}/sessions.json`;

/** An item's name is its path from the root directory, with forward slashes on every system. */
export function toItemName(rootDirectory, file) {
  const relativePath = path.relative(rootDirectory, path.resolve(rootDirectory, file));
  return relativePath.replaceAll(path.sep, '/');
}

function listCoachFiles(rootDirectory) {
  const directory = path.join(rootDirectory, COACH_CONTENT_DIRECTORY);
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map((entry) => toItemName(rootDirectory, path.join(entry.parentPath, entry.name)))
    .filter((name) => name !== GENERATED_COACH_FILE)
    .sort();
}

/**
 * Lists the AI-written content. A script's hash includes its audio, because the reviewer approves
 * what users hear: a new render needs a new review.
 *
 * @returns {{name: string, contentHash: string}[]}
 */
export function listReviewItems(paths) {
  const { rootDirectory } = paths;
  const createItem = (textFile, audioFileNames = []) => {
    const contents = [
      readText(path.resolve(rootDirectory, textFile)),
      ...audioFileNames.map((name) => readFileSync(path.join(paths.audioDirectory, name))),
    ];
    const contentHash = computeSha256(contents.map(computeSha256).join(''));
    return { name: toItemName(rootDirectory, textFile), contentHash };
  };
  return [
    ...readJson(paths.sessionsFile).map((session) =>
      createItem(getScriptFile(paths, session.id), listAudioFiles(session)),
    ),
    ...[...APP_CONTENT_FILES, ...listCoachFiles(rootDirectory)].map((file) => createItem(file)),
  ];
}
