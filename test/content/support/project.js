import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../../..');

export const SAMPLE_SESSION = {
  id: 'sample',
  kind: 'meditation',
  title: 'Sample',
  focus: 'stress',
  durationSec: 36,
  audioFile: 'sample.m4a',
  level: 'any',
};
export const SAMPLE_SCRIPT_FILE = 'frontend/content/scripts/sample.txt';
export const NARRATION_DIRECTORY = 'tools/audio/narration/sample';

const directories = [];

afterAll(() => directories.forEach((directory) => fs.rmSync(directory, { recursive: true })));

function openProject(directory) {
  directories.push(directory);
  const resolvePath = (relativePath) => path.join(directory, relativePath);
  const prepareFile = (relativePath) => {
    fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  };
  const runTool = (entryFile, args) => {
    const nodeArgs = ['--no-warnings', path.join(ROOT_DIRECTORY, entryFile), ...args];
    return spawnSync(process.execPath, nodeArgs, { cwd: directory, encoding: 'utf8' });
  };
  return {
    resolvePath,
    readFile: (relativePath) => fs.readFileSync(resolvePath(relativePath), 'utf8'),
    writeFile: (relativePath, content) => fs.writeFileSync(prepareFile(relativePath), content),
    /** Writes a stereo tone with 0.5 s of silence on both sides, in place of a spoken sentence. */
    writeRecording(fileName, toneSec) {
      const source = `sine=frequency=300:duration=${toneSec},adelay=500,apad=pad_dur=0.5`;
      const file = prepareFile(`${NARRATION_DIRECTORY}/${fileName}`);
      execFileSync('ffmpeg', ['-v', 'error', '-y', '-f', 'lavfi', '-i', source, '-ac', '2', file]);
    },
    renderAudio: (...args) => runTool('tools/audio/renderAudio.mjs', args),
    checkRelease: (...args) => runTool('tools/release/checkRelease.mjs', args),
    createCopy() {
      const copyDirectory = createDirectory();
      fs.cpSync(directory, copyDirectory, { recursive: true });
      return openProject(copyDirectory);
    },
  };
}

function createDirectory() {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'stillmere-content-'));
}

/**
 * Creates a temporary repository with one session of two sentences. The session has a recorded
 * narration, so rendering it needs only FFmpeg.
 */
export function createProject() {
  const project = openProject(createDirectory());
  const files = {
    'frontend/content/sessions.json': JSON.stringify([SAMPLE_SESSION]),
    'frontend/content/timers.json': '[]',
    'frontend/content/prompts.json': '[]',
    'frontend/content/affirmations.json': '[]',
    [SAMPLE_SCRIPT_FILE]: 'Breathe in. [~8]\nBreathe out.\n',
    'backend/app/content/coach_prompt.md': 'Be kind.\n',
    'backend/app/content/sessions.json': '[]',
    'tools/audio/speech/pronunciations.json': '{}',
    'tools/release/approvals.json': '{}',
  };
  Object.entries(files).forEach(([file, content]) => project.writeFile(file, content));
  project.writeRecording('9.wav', 3);
  project.writeRecording('10.wav', 5);
  return project;
}
