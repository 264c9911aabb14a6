const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-notifications and expo-widgets always declare push notifications and Live Activities,
 * which the app does not use. List this plugin first: mods run in reverse order.
 */
module.exports = function withoutPushCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};
