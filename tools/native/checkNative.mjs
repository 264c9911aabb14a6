/**
 * Checks everything about a phone build that needs no native SDK: the production Hermes bundles
 * and the projects that `expo prebuild` generates. Works in a temporary copy of the source.
 */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './androidProject.mjs';
import { checkBundle, HAS_HERMES_COMPILER, measureExport } from './bundles.mjs';
import { runExpo } from './expoCli.mjs';
import { checkIosProject } from './iosProject.mjs';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PLATFORMS = ['ios', 'android'];
// dev/ and test/ are copied so that an import from them is reported, not merely unresolved.
const COPIED_PATHS = ['package.json', 'frontend', 'dev', 'test'];
const GENERATED_PATHS = ['frontend/ios', 'frontend/android', 'frontend/.expo', 'dev/dist'];

function copySource(targetDirectory) {
  for (const copiedPath of COPIED_PATHS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, copiedPath), path.join(targetDirectory, copiedPath), {
      recursive: true,
      filter: (source) => !GENERATED_PATHS.includes(path.relative(ROOT_DIRECTORY, source)),
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(targetDirectory, 'node_modules'),
  );
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillmere-native-'));
try {
  copySource(temporaryDirectory);
  const appDirectory = path.join(temporaryDirectory, 'frontend');
  const exportDirectory = path.join(appDirectory, 'dist');

  runExpo(appDirectory, ['prebuild', '--no-install']);
  checkIosProject(appDirectory);
  await checkAndroidProject(appDirectory);

  const bytecodeOptions = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runExpo(appDirectory, [
    'export',
    ...bytecodeOptions,
    '--source-maps',
    '--output-dir',
    exportDirectory,
  ]);
  for (const platform of PLATFORMS) {
    checkBundle(exportDirectory, platform);
    console.log(measureExport(exportDirectory, platform));
  }
  console.log('Native checks passed. No native code was compiled.');
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
