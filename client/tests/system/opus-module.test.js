import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const MODULE_DIRECTORY = path.join(__dirname, '../../modules/walkie-opus');
const REACT_COMMON_DIRECTORY = path.join(
  path.dirname(require.resolve('react-native/package.json')),
  'ReactCommon',
);
const OPUS_INCLUDE_DIRECTORY = '/usr/include/opus';

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'walkie-opus-'));
const executablePath = path.join(outputDirectory, 'voice-codec-test');

function runCompiler(...args) {
  execFileSync('g++', ['-std=c++20', '-Wall', '-Wextra', '-Werror', '-Icpp', ...args], {
    cwd: MODULE_DIRECTORY,
  });
}

beforeAll(() => {
  const sources = ['cpp/VoiceCodec.cpp', 'tests/VoiceCodecTest.cpp'];
  runCompiler(
    '-fsanitize=undefined',
    '-fno-sanitize-recover',
    `-I${OPUS_INCLUDE_DIRECTORY}`,
    ...sources,
    '-lopus',
    '-o',
    executablePath,
  );
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

test.each([
  ['a voiced signal survives encoding and decoding', 'roundTrip'],
  ['the packet size follows the bitrate', 'bitrate'],
  ['a concealed frame continues the signal', 'concealment'],
  ['an invalid packet or bitrate throws', 'invalidInput'],
  ['random packets do not crash the decoder', 'randomPackets'],
])('%s', (_title, testName) => {
  expect(execFileSync(executablePath, [testName], { encoding: 'utf8' })).toBe('passed');
});

test("the JSI binding compiles against React Native's headers", () => {
  const objectPath = path.join(outputDirectory, 'binding.o');
  const includeFlags = ['', 'jsi', 'callinvoker', 'react/nativemodule/core'].flatMap((directory) => [
    '-isystem',
    path.join(REACT_COMMON_DIRECTORY, directory),
  ]);

  runCompiler(...includeFlags, '-c', 'cpp/WalkieOpusModule.cpp', '-o', objectPath);

  expect(fs.statSync(objectPath).size).toBeGreaterThan(0);
});
