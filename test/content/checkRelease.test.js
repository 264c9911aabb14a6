import { createProject, SAMPLE_SCRIPT_FILE } from './support/project';

const COACH_PROMPT_FILE = 'backend/app/content/coach_prompt.md';
const APPROVALS_FILE = 'tools/release/approvals.json';
const ITEM_NAMES = [
  SAMPLE_SCRIPT_FILE,
  'frontend/content/sessions.json',
  'frontend/content/prompts.json',
  'frontend/content/affirmations.json',
  COACH_PROMPT_FILE,
];

let unreviewedProject;
let approvedProject;

function approveFiles(project, files) {
  return project.checkRelease('--approve', '--reviewer', 'Test Reviewer', ...files);
}

beforeAll(() => {
  unreviewedProject = createProject();
  unreviewedProject.renderAudio();
  approvedProject = unreviewedProject.createCopy();
  approveFiles(approvedProject, ITEM_NAMES);
});

test('fails and lists every item that has no approval', () => {
  expect(unreviewedProject.checkRelease()).toMatchObject({
    status: 1,
    stdout: ITEM_NAMES.map((name) => `not reviewed: ${name}\n`).join(''),
  });
});

test('passes when every item is approved', () => {
  expect(approvedProject.checkRelease()).toMatchObject({
    status: 0,
    stdout: 'All 5 items are approved.\n',
  });
});

test('an approval records the reviewer, the time and the content hash', () => {
  expect(JSON.parse(approvedProject.readFile(APPROVALS_FILE))[COACH_PROMPT_FILE]).toEqual({
    reviewer: 'Test Reviewer',
    approvedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT/),
    contentHash: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

test('an edit invalidates only the approval of the edited file', () => {
  const project = approvedProject.createCopy();
  project.writeFile(COACH_PROMPT_FILE, 'Be brief.\n');

  expect(project.checkRelease()).toMatchObject({
    status: 1,
    stdout: `changed since approval: ${COACH_PROMPT_FILE}\n`,
  });
});

test('different audio invalidates the approval of its script', () => {
  const project = approvedProject.createCopy();
  project.writeFile('frontend/assets/audio/sample.m4a', 'other audio');

  expect(project.checkRelease().stdout).toBe(`changed since approval: ${SAMPLE_SCRIPT_FILE}\n`);
});

test('a checkout with CRLF line endings keeps its approvals', () => {
  const project = approvedProject.createCopy();
  project.writeFile(COACH_PROMPT_FILE, 'Be kind.\r\n');

  expect(project.checkRelease().status).toBe(0);
});

test('a new file in the content directory of the coach needs an approval', () => {
  const project = approvedProject.createCopy();
  project.writeFile('backend/app/content/replies/greeting.md', 'Hello.\n');

  expect(project.checkRelease().stdout).toBe(
    'not reviewed: backend/app/content/replies/greeting.md\n',
  );
});

test('a script cannot be approved until its audio is rendered again', () => {
  const project = unreviewedProject.createCopy();
  project.writeFile(SAMPLE_SCRIPT_FILE, 'Breathe in. [~8]\nLet go.\n');

  expect(approveFiles(project, [SAMPLE_SCRIPT_FILE])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('The audio of sample is stale'),
  });
});

test.each([
  ['has no reviewer', ['--approve', COACH_PROMPT_FILE]],
  ['has a blank reviewer', ['--approve', '--reviewer', ' ', COACH_PROMPT_FILE]],
  ['names an unknown file', ['--approve', '--reviewer', 'A', COACH_PROMPT_FILE, 'README.md']],
])('a command that %s records nothing', (_, args) => {
  const project = unreviewedProject.createCopy();

  expect(project.checkRelease(...args).status).toBe(1);
  expect(project.readFile(APPROVALS_FILE)).toBe('{}');
});
