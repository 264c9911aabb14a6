import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { listAndroidLibraryDirectories } from './expoCli.mjs';

const { AndroidConfig, XML } = configPlugins;

/**
 * docs/phone-builds.md gives the purpose of each. Gradle also merges the manifests of Maven
 * dependencies, which cannot be read here; that page says how to check the final list.
 */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'DETECT_SCREEN_CAPTURE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const getName = (element) => element.$['android:name'];
const readXml = (...pathSegments) => XML.readXMLAsync({ path: path.join(...pathSegments) });

/** Merges the app's and the linked libraries' permissions as Gradle does, honoring removals. */
async function listMergedPermissions(appDirectory, appManifest) {
  const libraryManifests = await Promise.all(
    listAndroidLibraryDirectories(appDirectory)
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => fs.existsSync(manifestPath))
      .map((manifestPath) => readXml(manifestPath)),
  );
  const elements = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const removedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

export async function checkAndroidProject(appDirectory) {
  const mainDirectory = path.join(appDirectory, 'android/app/src/main');
  const manifest = await readXml(mainDirectory, 'AndroidManifest.xml');
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  assert.deepEqual(await listMergedPermissions(appDirectory, manifest), EXPECTED_PERMISSIONS);
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), ['stillmere']);
  assert.deepEqual(
    application.service.flatMap(({ $ }) => $['android:foregroundServiceType'] ?? []),
    ['mediaPlayback'],
  );

  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = await readXml(mainDirectory, 'res/xml/data_extraction_rules.xml');
  for (const section of ['cloud-backup', 'device-transfer']) {
    const [{ exclude }] = rules['data-extraction-rules'][section];
    assert.deepEqual(
      exclude.map(({ $ }) => `${$.domain}/${$.path}`),
      ['root/.', 'file/.', 'database/.', 'sharedpref/.', 'external/.'],
    );
  }

  assert.deepEqual(application.receiver.map(getName).sort(), [
    '.TimeZoneReceiver',
    '.widget.DailyPause',
  ]);
  const widget = await readXml(mainDirectory, 'res/xml/widgetprovider_dailypause.xml');
  assert.equal(widget['appwidget-provider'].$['android:updatePeriodMillis'], '1800000');

  const readSource = (fileName) =>
    fs.readFileSync(path.join(mainDirectory, 'java/com/stillmere/app', fileName), 'utf8');
  assert.match(readSource('TimeZoneReceiver.kt'), /^package com\.stillmere\.app$/m);
  assert.match(
    readSource('MainActivity.kt'),
    /setIntent\(intent\).*intent\.data = null.*super\.onCreate/s,
  );
}
