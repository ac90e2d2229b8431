import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const EXPO_DIRECTORY = path.dirname(require.resolve('expo/package.json'));

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'walkie-prebuild-'));
const readProjectFile = (filePath) => fs.readFileSync(path.join(projectDirectory, filePath), 'utf8');
let manifest;
let infoPlist;

function runExpoBinary(binaryName, args, workingDirectory) {
  return execFileSync(process.execPath, [path.join(EXPO_DIRECTORY, 'bin', binaryName), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function findElement(elements, name) {
  return elements.find((element) => element.$['android:name'] === name)?.$;
}

beforeAll(async () => {
  fs.copyFileSync(
    path.join(ROOT_DIRECTORY, 'client/package.json'),
    path.join(projectDirectory, 'package.json'),
  );
  fs.writeFileSync(
    path.join(projectDirectory, 'app.config.js'),
    "module.exports = require('@walkie/client/app.config');",
  );
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  const templatePath = path.join(EXPO_DIRECTORY, 'template.tgz');
  runExpoBinary('cli', ['prebuild', '--no-install', '--template', templatePath], projectDirectory);

  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  infoPlist = plist.parse(readProjectFile('ios/PushTalkWalkie/Info.plist'));
}, 300_000);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

test('each language has the permission texts of Info.plist', () => {
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  for (const language of ['es', 'fr', 'ar']) {
    const strings = readProjectFile(`ios/PushTalkWalkie/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(permissionKeys.filter((key) => !strings.includes(key))).toEqual([]);
  }
});

describe('Android project', () => {
  test.each([
    'RECORD_AUDIO',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'BLUETOOTH_CONNECT',
    'RECEIVE_BOOT_COMPLETED',
  ])('declares the permission %s for every Android version', (permission) => {
    const name = `android.permission.${permission}`;

    expect(findElement(manifest['uses-permission'], name)).toEqual({ 'android:name': name });
  });

  test('scans for Bluetooth devices without deriving a location', () => {
    expect(findElement(manifest['uses-permission'], 'android.permission.BLUETOOTH_SCAN')).toMatchObject({
      'android:usesPermissionFlags': 'neverForLocation',
    });
  });

  test('installs on phones without Bluetooth LE', () => {
    expect(findElement(manifest['uses-feature'], 'android.hardware.bluetooth_le')).toMatchObject({
      'android:required': 'false',
    });
  });

  test('declares one talk service with its three types', () => {
    const services = manifest.application[0].service.map(({ $ }) => [
      $['android:name'],
      $['android:foregroundServiceType'],
    ]);

    expect(services).toEqual([
      ['app.notifee.core.ForegroundService', 'microphone|mediaPlayback|connectedDevice'],
    ]);
  });

  test('forwards key-down and key-up from MainActivity', () => {
    const source = readProjectFile('android/app/src/main/java/app/pushtalkwalkie/MainActivity.kt');

    expect(source).toMatch(/class MainActivity[^]*onKeyDownEvent\([^]*onKeyUpEvent\([^]*\n}\s*$/);
  });

  test('has the drawable that notifications name', () => {
    expect(fs.readdirSync(path.join(projectDirectory, 'android/app/src/main/res/drawable-xhdpi'))).toContain(
      'notification_icon.png',
    );
  });

  test.each(['AudioPlayer.cpp', 'AndroidAudioRecorder.cpp'])(
    'opens the Oboe stream of %s for voice',
    (fileName) => {
      const directory = 'node_modules/react-native-audio-api/android/src/main/cpp/audioapi/android/core';

      expect(readProjectFile(`${directory}/${fileName}`)).toContain('::VoiceCommunication)');
    },
  );
});

describe('iOS project', () => {
  test('declares the background modes', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['audio', 'bluetooth-central', 'location']),
    );
  });

  test("explains each permission in the app's own words", () => {
    const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(texts.map(([key]) => key).sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(texts.filter(([, text]) => /PRODUCT_NAME|Expo/.test(text))).toEqual([]);
  });

  test('adds the libopus pod by a path that exists', () => {
    const [pod] = JSON.parse(JSON.parse(readProjectFile('ios/Podfile.properties.json'))['apple.extraPods']);

    expect(readProjectFile(path.join('ios', pod.podspec))).toContain(`s.name = '${pod.name}'`);
  });

  test("leaves out react-native-audio-api's copy of libopus", () => {
    expect(readProjectFile('ios/Podfile')).toContain("ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'");
  });
});

describe.each(['client', 'dev/client'])('autolinking from %s', (workspace) => {
  function runAutolinking(command, platform) {
    const args = [command, '--platform', platform, '--json'];
    return JSON.parse(runExpoBinary('autolinking', args, path.join(ROOT_DIRECTORY, workspace)));
  }

  const findDeviceModules = (platform) =>
    runAutolinking('resolve', platform).modules.filter(({ packageName }) => packageName === 'walkie-device');

  test('links the Opus module on Android', () => {
    const { android } = runAutolinking('react-native-config', 'android').dependencies['walkie-opus']
      .platforms;

    expect(android).toMatchObject({ isPureCxxDependency: true, libraryName: 'WalkieOpus' });
    expect(fs.readFileSync(android.cxxModuleCMakeListsPath, 'utf8')).toContain(
      `add_library(${android.cxxModuleCMakeListsModuleName} `,
    );
  });

  test('links the Opus module on iOS', () => {
    const { ios } = runAutolinking('react-native-config', 'ios').dependencies['walkie-opus'].platforms;

    expect(path.basename(ios.podspecPath)).toBe('WalkieOpus.podspec');
  });

  test('links the device module and its activity handler on Android', () => {
    expect(findDeviceModules('android')).toMatchObject([
      {
        projects: [
          {
            modules: [{ classifier: 'app.walkie.device.WalkieDeviceModule' }],
            packages: ['app.walkie.device.WalkieDevicePackage'],
          },
        ],
      },
    ]);
  });

  test('links the device module on iOS', () => {
    expect(findDeviceModules('apple')).toMatchObject([{ pods: [{ podName: 'WalkieDevice' }] }]);
  });
});
