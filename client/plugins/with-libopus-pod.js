const path = require('node:path');

const { withPodfileProperties } = require('expo/config-plugins');

const PODSPEC_PATH = path.join(__dirname, '../modules/walkie-opus/ios/WalkieLibopus.podspec');

/** Adds the pod that downloads and compiles libopus, through Expo autolinking's `apple.extraPods`. */
module.exports = function withLibopusPod(config) {
  return withPodfileProperties(config, (mod) => {
    const podspec = path.relative(mod.modRequest.platformProjectRoot, PODSPEC_PATH);
    mod.modResults['apple.extraPods'] = JSON.stringify([{ name: 'WalkieLibopus', podspec }]);
    return mod;
  });
};
