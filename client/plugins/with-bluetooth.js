const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSIONS = [
  { 'android:name': 'android.permission.BLUETOOTH', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.BLUETOOTH_ADMIN', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.BLUETOOTH_CONNECT' },
  { 'android:name': 'android.permission.BLUETOOTH_SCAN', 'android:usesPermissionFlags': 'neverForLocation' },
];

const FEATURES = ['android.hardware.bluetooth', 'android.hardware.bluetooth_le'].map((name) => ({
  'android:name': name,
  'android:required': 'false',
}));

function mergeElements(elements = [], attributeSets) {
  const names = attributeSets.map((attributes) => attributes['android:name']);
  return [
    ...elements.filter((element) => !names.includes(element.$['android:name'])),
    ...attributeSets.map((attributes) => ({ $: attributes })),
  ];
}

/**
 * Declares Android's Bluetooth permissions, with the hardware optional. It replaces the plugin of
 * react-native-ble-plx, which requires the hardware and declares location again with maxSdkVersion 30.
 */
module.exports = function withBluetooth(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = mergeElements(manifest['uses-permission'], PERMISSIONS);
    manifest['uses-feature'] = mergeElements(manifest['uses-feature'], FEATURES);
    return mod;
  });
};
