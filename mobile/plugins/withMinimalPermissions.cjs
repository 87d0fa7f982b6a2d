const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const MAX_API_LEVELS = {
  'android.permission.BLUETOOTH': 30,
  'android.permission.BLUETOOTH_ADMIN': 30,
  // expo-image-picker opens the camera below API 29 only with this permission.
  'android.permission.WRITE_EXTERNAL_STORAGE': 28,
};

function limitLegacyPermissions(modConfig) {
  for (const { $: attributes } of modConfig.modResults.manifest['uses-permission']) {
    const maxApiLevel = MAX_API_LEVELS[attributes['android:name']];
    if (!maxApiLevel) continue;
    attributes['android:maxSdkVersion'] = String(maxApiLevel);
    attributes['tools:replace'] = 'android:maxSdkVersion';
  }
  return modConfig;
}

// expo-notifications always adds the push entitlement, which local notifications do not need.
function removePushEntitlement(modConfig) {
  delete modConfig.modResults['aps-environment'];
  return modConfig;
}

/** Must be first in `plugins`: mods run in reverse order, and this one edits the others' output. */
module.exports = function withMinimalPermissions(config) {
  return withEntitlementsPlist(
    withAndroidManifest(config, limitLegacyPermissions),
    removePushEntitlement,
  );
};
