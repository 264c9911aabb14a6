import { execFileSync } from 'node:child_process';

/** Runs an installed command in appDirectory and returns its output. Throws if it fails. */
function runCommand(appDirectory, commandArguments) {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: appDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function runExpo(appDirectory, commandArguments) {
  console.log(`Running expo ${commandArguments[0]}`);
  runCommand(appDirectory, ['expo', ...commandArguments]);
}

/** Lists the Gradle project directory of every library that is linked into the Android app. */
export function listAndroidLibraryDirectories(appDirectory) {
  const runAutolinking = (command) =>
    JSON.parse(
      runCommand(appDirectory, ['expo-modules-autolinking', command, '-p', 'android', '--json']),
    );
  const expoProjects = runAutolinking('resolve').modules.flatMap((module) => module.projects);
  const reactNativeProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    (dependency) => dependency.platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects].map((project) => project.sourceDir);
}
