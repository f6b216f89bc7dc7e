const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

// Android allows AsyncStorage 6 MB by default. A restore holds two copies of up to 25 MB.
const STORAGE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

const withStorageSize = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter(({ key }) => key !== STORAGE_SIZE.key),
      STORAGE_SIZE,
    ];
    return gradle;
  });

// expo-notifications asks for push, though reminders are local. Plugins run last to first,
// so this one is listed before it in app.json.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

module.exports = (config) => withoutPush(withStorageSize(config));
