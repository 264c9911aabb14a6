import fs from 'node:fs';
import { measureFile } from '../../tools/audio/ffmpeg.mjs';
import {
  createProject,
  NARRATION_DIRECTORY,
  SAMPLE_SCRIPT_FILE,
  SAMPLE_SESSION,
} from './support/project';

const AUDIO_FILE = 'frontend/assets/audio/sample.m4a';

let renderedProject;

function readCaptions(project) {
  return JSON.parse(project.readFile('frontend/content/captions.json')).sample;
}

beforeAll(() => {
  renderedProject = createProject();
  renderedProject.renderAudio();
});

describe('a recorded narration', () => {
  test('is mastered to the duration of the session and -18 LUFS', async () => {
    const measured = await measureFile(renderedProject.resolvePath(AUDIO_FILE));

    expect(measured.durationSec).toBeCloseTo(36, 0);
    expect(measured.loudnessLufs).toBeCloseTo(-18, 0);
  });

  test('times the captions by its trimmed recordings, in numeric order', () => {
    expect(readCaptions(renderedProject)).toEqual([
      { startSec: 6, endSec: expect.closeTo(9, 0), text: 'Breathe in.' },
      { startSec: expect.closeTo(17, 0), endSec: 22, text: 'Breathe out.' },
    ]);
  });

  test('is rejected if a sentence has no recording', () => {
    const project = renderedProject.createCopy();
    fs.rmSync(project.resolvePath(`${NARRATION_DIRECTORY}/10.wav`));

    expect(project.renderAudio()).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('has 1 recordings, but the script has 2 sentences'),
    });
  });
});

describe('a second run', () => {
  test('skips a track whose title and script comments changed', () => {
    const project = renderedProject.createCopy();
    const sessions = [{ ...SAMPLE_SESSION, title: 'Renamed' }];
    project.writeFile('frontend/content/sessions.json', JSON.stringify(sessions));
    project.writeFile(SAMPLE_SCRIPT_FILE, `# Comment\n${project.readFile(SAMPLE_SCRIPT_FILE)}`);

    expect(project.renderAudio().stdout).toContain('Rendering 0 of 1 tracks');
  });

  test('skips a script that was saved with CRLF and a byte order mark', () => {
    const project = renderedProject.createCopy();
    const script = project.readFile(SAMPLE_SCRIPT_FILE);
    project.writeFile(SAMPLE_SCRIPT_FILE, `\uFEFF${script.replaceAll('\n', '\r\n')}`);

    expect(project.renderAudio().stdout).toContain('Rendering 0 of 1 tracks');
  });

  test('renders a track whose script changed', () => {
    const project = renderedProject.createCopy();
    project.writeFile(SAMPLE_SCRIPT_FILE, 'Breathe in. [~8]\nLet go.\n');

    project.renderAudio();

    expect(readCaptions(project)[1].text).toBe('Let go.');
  });

  test('renders a track whose recording changed', () => {
    const project = renderedProject.createCopy();
    project.writeRecording('9.wav', 4);

    project.renderAudio();

    expect(readCaptions(project)[0].endSec).toBeCloseTo(10, 0);
  });

  test('restores a deleted audio file byte for byte', () => {
    const project = renderedProject.createCopy();
    fs.rmSync(project.resolvePath(AUDIO_FILE));

    project.renderAudio();

    const expected = fs.readFileSync(renderedProject.resolvePath(AUDIO_FILE));
    expect(fs.readFileSync(project.resolvePath(AUDIO_FILE)).equals(expected)).toBe(true);
  });
});

test('an unknown id is an error', () => {
  expect(renderedProject.renderAudio('missing')).toMatchObject({
    status: 1,
    stderr: 'No session or timer has the id "missing".\n',
  });
});
