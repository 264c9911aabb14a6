import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

/** The Hermes compiler has no build for Linux on Arm, where the bundles stay JavaScript. */
export const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|tools)\//;
/** Sources that load a native module of one platform, and would crash or be dead on the other. */
const PLATFORM_SOURCE_PATTERNS = {
  ios: [/react-native-healthkit\/.*\/healthkit\.ios\./, /\/expo-widgets\//, /\/@expo\/ui\//],
  android: [/\/react-native-android-widget\//],
};

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function listExportedFiles(exportDirectory, platform) {
  const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  return {
    bundlePath: path.join(exportDirectory, bundle),
    assetPaths: [...new Set(assets.map((asset) => path.join(exportDirectory, asset.path)))],
  };
}

/** sources are the paths in a bundle's source map, which start at the workspace root. */
function checkSources(sources, platform) {
  assert.ok(sources.includes('/frontend/App.js'), 'sources lacks /frontend/App.js');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains code from dev/, test/ or tools/`,
  );
  for (const [patternPlatform, patterns] of Object.entries(PLATFORM_SOURCE_PATTERNS)) {
    for (const pattern of patterns) {
      const isExpected = patternPlatform === platform;
      assert.equal(
        sources.some((source) => pattern.test(source)),
        isExpected,
        `The ${platform} bundle ${isExpected ? 'lacks' : 'contains'} ${pattern}`,
      );
    }
  }
}

export function checkBundle(exportDirectory, platform) {
  const { bundlePath } = listExportedFiles(exportDirectory, platform);
  if (HAS_HERMES_COMPILER) {
    assert.equal(
      fs.readFileSync(bundlePath).readBigUInt64LE(),
      HERMES_MAGIC_NUMBER,
      `The ${platform} bundle is not Hermes bytecode`,
    );
  }
  checkSources(readJson(`${bundlePath}.map`).sources, platform);
}

function formatTotalSize(filePaths) {
  const byteCount = filePaths.reduce((total, filePath) => total + fs.statSync(filePath).size, 0);
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

export function measureExport(exportDirectory, platform) {
  const { bundlePath, assetPaths } = listExportedFiles(exportDirectory, platform);
  return `${platform}: bundle ${formatTotalSize([bundlePath])}, ${assetPaths.length} assets ${formatTotalSize(assetPaths)}`;
}
