import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import plistModule from '@expo/plist';

const APP_GROUP = 'group.com.stillmere.app';
const USAGE_DESCRIPTION_KEYS = [
  'NSFaceIDUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
];
/** Added by expo-dev-client, whose build phase removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

export function checkIosProject(appDirectory) {
  const readText = (file) => fs.readFileSync(path.join(appDirectory, 'ios', file), 'utf8');
  const readPlist = (file) => ({ ...plistModule.default.parse(readText(file)) });

  // The exact comparison also rules out the push and iCloud entitlements.
  assert.deepEqual(readPlist('Stillmere/Stillmere.entitlements'), {
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [APP_GROUP],
  });

  const info = readPlist('Stillmere/Info.plist');
  const usageKeys = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), USAGE_DESCRIPTION_KEYS);
  for (const key of usageKeys) assert.match(info[key], /^Stillmere (uses|saves|only) /);
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
  assert.ok(
    info.CFBundleURLTypes.some((urlType) => urlType.CFBundleURLSchemes.includes('stillmere')),
    'CFBundleURLTypes lacks the scheme "stillmere"',
  );
  assert.equal(info.ExpoWidgetsAppGroupIdentifier, APP_GROUP);
  assert.equal(info.NSSupportsLiveActivities, undefined);

  assert.deepEqual(readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'), {
    'com.apple.security.application-groups': [APP_GROUP],
  });
  assert.match(
    readText('ExpoWidgetsTarget/DailyPause.swift'),
    /supportedFamilies\(\[\.systemSmall, \.systemMedium\]\)/,
  );
  assert.match(readText('Podfile'), /target "ExpoWidgetsTarget"/);
  const project = readText('Stillmere.xcodeproj/project.pbxproj');
  assert.ok(
    project.includes('"com.apple.product-type.app-extension"') &&
      project.includes('com.stillmere.app.widgets'),
    'project.pbxproj lacks the widget extension target',
  );
}
