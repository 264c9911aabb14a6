import path from 'node:path';

export function resolvePaths(rootDirectory) {
  const resolve = (relativePath) => path.join(rootDirectory, relativePath);
  return {
    rootDirectory,
    sessionsFile: resolve('frontend/content/sessions.json'),
    timersFile: resolve('frontend/content/timers.json'),
    captionsFile: resolve('frontend/content/captions.json'),
    audioAssetsFile: resolve('frontend/content/audioAssets.js'),
    scriptDirectory: resolve('frontend/content/scripts'),
    audioDirectory: resolve('frontend/assets/audio'),
    manifestFile: resolve('tools/audio/manifest.json'),
    pronunciationsFile: resolve('tools/audio/speech/pronunciations.json'),
    narrationDirectory: resolve('tools/audio/narration'),
    approvalsFile: resolve('tools/release/approvals.json'),
    cacheDirectory: resolve('.cache/audio'),
  };
}
