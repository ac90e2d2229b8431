import { SAMPLES_PER_MS } from '~/audio/audio-format';
import { createEmitter } from '~/utils/emitter';

import { getAudioContext, loadWorklet } from './audio-context.web';

const CONSTRAINTS = {
  audio: { channelCount: 1, echoCancellation: true, noiseSuppression: true, autoGainControl: true },
};
/** Speech from before a release is still in the browser's input pipeline for about this long. */
const INPUT_LATENCY_MS = 64;
/** A suspended context delivers no samples. */
const DRAIN_TIMEOUT_MS = 300;

/** Chromium lists the system's default devices a second time under these ids. */
const ALIAS_DEVICE_IDS = ['default', 'communications'];

async function listDevices() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter(
      ({ kind, deviceId, label }) => kind === 'audioinput' && label && !ALIAS_DEVICE_IDS.includes(deviceId),
    )
    .map(({ deviceId, label }) => ({ id: deviceId, name: label }));
}

function onDevicesChange(listener) {
  navigator.mediaDevices.addEventListener('devicechange', listener);
  return () => navigator.mediaDevices.removeEventListener('devicechange', listener);
}

/** Opens the microphone `deviceId`, or the default one when `deviceId` is null or unplugged. */
async function openStream(deviceId) {
  if (deviceId === null) return navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  try {
    // A browser may override an id that is only `ideal` with its own preference.
    return await navigator.mediaDevices.getUserMedia({
      audio: { ...CONSTRAINTS.audio, deviceId: { exact: deviceId } },
    });
  } catch (error) {
    if (error.name !== 'OverconstrainedError' && error.name !== 'NotFoundError') throw error;
    return openStream(null);
  }
}

const stopTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

/** @returns {import('~/audio/adapter-types').MicrophoneAdapter} */
export function createMicrophone() {
  const permissionChanges = createEmitter();
  let permissionStatus = null;
  let hasCaptured = false;
  let graph = null;
  let selectedDeviceId = null;

  function readPermission() {
    if (permissionStatus.state !== 'prompt') return permissionStatus.state;
    // Safari and Firefox keep reporting `prompt` after a grant that lasts for this visit only.
    return hasCaptured ? 'granted' : 'undetermined';
  }

  async function getPermission() {
    permissionStatus ??= await navigator.permissions.query({ name: 'microphone' });
    permissionStatus.onchange = () => permissionChanges.emit(readPermission());
    return readPermission();
  }

  async function requestPermission() {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS).catch(() => null);
    hasCaptured = stream !== null;
    if (stream) stopTracks(stream);
    return getPermission();
  }

  async function start(onSamples) {
    const context = getAudioContext();
    const stream = await openStream(selectedDeviceId);
    try {
      context.resume();
      await loadWorklet();
      const source = context.createMediaStreamSource(stream);
      const options = { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' };
      const node = new AudioWorkletNode(context, 'capture', options);
      node.port.onmessage = ({ data }) => onSamples(data);
      source.connect(node);
      graph = { stream, source, node, onSamples };
    } catch (error) {
      stopTracks(stream);
      throw error;
    }
  }

  function drainInput({ node, onSamples }) {
    let remainingSampleCount = INPUT_LATENCY_MS * SAMPLES_PER_MS;
    return new Promise((resolve) => {
      setTimeout(resolve, DRAIN_TIMEOUT_MS);
      node.port.onmessage = ({ data }) => {
        onSamples(data);
        remainingSampleCount -= data.length;
        if (remainingSampleCount <= 0) resolve();
      };
    });
  }

  async function stop() {
    const { stream, source, node } = graph;
    await drainInput(graph);
    graph = null;
    node.port.onmessage = null;
    node.port.postMessage('close');
    source.disconnect();
    stopTracks(stream);
  }

  return {
    getPermission,
    requestPermission,
    onPermissionChange: permissionChanges.subscribe,
    start,
    stop,
    canSelectDevice: navigator.mediaDevices !== undefined,
    listDevices,
    onDevicesChange,
    selectDevice(deviceId) {
      selectedDeviceId = deviceId;
    },
  };
}
