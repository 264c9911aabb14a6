const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const RULES_PATH = 'app/src/main/res/xml/data_extraction_rules.xml';

/** From Android 12, allowBackup="false" no longer prevents a device-to-device transfer. */
module.exports = function withoutAndroidDataTransfer(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, RULES_PATH),
        xml: {
          'data-extraction-rules': { 'cloud-backup': EXCLUDE_ALL, 'device-transfer': EXCLUDE_ALL },
        },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(configWithRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};
