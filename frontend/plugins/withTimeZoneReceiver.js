const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RECEIVER_NAME = 'TimeZoneReceiver';

function buildReceiverSource(packageName) {
  return `package ${packageName}

import android.content.BroadcastReceiver
import android.content.Context
import android.content.Intent
import expo.modules.notifications.service.delegates.ExpoSchedulingDelegate

class ${RECEIVER_NAME} : BroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    ExpoSchedulingDelegate(context).setupScheduledNotifications()
  }
}
`;
}

/**
 * On Android, the next reminder is an alarm at a fixed instant. expo-notifications recomputes it
 * after a reboot but not after a time-zone change, so this receiver does, with the app closed too.
 */
module.exports = function withTimeZoneReceiver(config) {
  const configWithSource = withDangerousMod(config, [
    'android',
    async (mod) => {
      const activity = await AndroidConfig.Paths.getMainActivityAsync(mod.modRequest.projectRoot);
      await fs.writeFile(
        path.join(path.dirname(activity.path), `${RECEIVER_NAME}.kt`),
        buildReceiverSource(mod.android.package),
      );
      return mod;
    },
  ]);
  return withAndroidManifest(configWithSource, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const name = `.${RECEIVER_NAME}`;
    application.receiver = [
      ...(application.receiver ?? []).filter((receiver) => receiver.$['android:name'] !== name),
      {
        $: { 'android:name': name, 'android:exported': 'false' },
        'intent-filter': [
          { action: [{ $: { 'android:name': 'android.intent.action.TIMEZONE_CHANGED' } }] },
        ],
      },
    ];
    return mod;
  });
};
