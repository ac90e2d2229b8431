import { createAudioAvailability } from '~/audio/audio-availability';
import { STREAM_PROFILES } from '~/audio/audio-format';
import { createCapture } from '~/audio/capture';
import { createCues } from '~/audio/cues';
import { recordMicrophoneTest } from '~/audio/microphone-test';
import { createPlayer } from '~/audio/player';
import { createReceiver } from '~/audio/receiver';
import { createEmitter } from '~/utils/emitter';

import { getActivityPatch, NO_ACTIVITY } from './channel-activity';
import { createConnection } from './connection';
import { createPttInput } from './ptt-input';
import { getDisabledReason } from './ptt-state';
import { BROADCAST_KEY, createRadioState } from './radio-state';
import { createReplyTarget } from './reply-target';
import { createSubscriptions } from './subscriptions';
import { createTransmitter } from './transmitter';

/** Sources whose key-up is lost when the app leaves the foreground. */
const FOREGROUND_SOURCES = ['screen', 'keyboard'];

/**
 * @typedef {object} RadioConfig
 * @property {{id: string, url: string, getToken: () => string} | null} endpoint A new `id` (another
 *   user or organisation) opens a new socket and forgets the replays.
 * @property {string | null} selectedChannelKey
 * @property {string[]} scanChannelKeys
 * @property {boolean} onDuty
 * @property {'hold' | 'toggle'} talkMode
 * @property {boolean} dataSaver
 * @property {boolean} tonesOn
 * @property {boolean} hapticsOn
 */

/** Connects the radio's parts to each other and to the device. It does nothing until `configure`. */
export function createRadio(adapters, { random = Math.random } = {}) {
  const { microphone, playback, codec, audioSession, haptics, clock, network, appState } = adapters;
  const state = createRadioState();
  const events = createEmitter();
  const levels = createEmitter();
  const topicWatchers = new Set();
  /** @type {RadioConfig} */
  let config = { endpoint: null, selectedChannelKey: null, scanChannelKeys: [], onDuty: true };
  let transmitChannelKey = null;
  let targetOverride = null;
  let microphoneTest = null;
  let isForeground = true;
  let isSessionActive = false;
  let isVoiceActive = false;
  let hasAnnouncedOffline = false;

  const getProfile = () => (config.dataSaver ? STREAM_PROFILES.dataSaver : STREAM_PROFILES.standard);
  const availability = createAudioAvailability({ microphone, playback, codec, audioSession, state });
  const cues = createCues({ playback, haptics, clock, state, getSettings: () => config });
  const capture = createCapture(microphone);
  const replyTarget = createReplyTarget({ clock, state });
  const receiver = createReceiver({
    player: createPlayer({ playback, codec, clock, onLevel: levels.emit }),
    clock,
    state,
    cues,
    canPlay: availability.canPlay,
    onStreamEnd: replyTarget.handleStreamEnd,
  });
  const connection = createConnection({
    socketFactory: adapters.socket,
    clock,
    random,
    onStatus: handleStatus,
    onEvent: handleEvent,
    onAudio: receiver.pushMessage,
    onRejected: (reason) => events.emit({ type: 'rejected', reason }),
  });
  const subscriptions = createSubscriptions(connection);
  const transmitter = createTransmitter({
    capture,
    codec,
    clock,
    connection,
    state,
    cues,
    getProfile,
    availability,
    onLevel: levels.emit,
    onChannelKeyChange(channelKey) {
      transmitChannelKey = channelKey;
      updateSubscriptions();
    },
  });
  const input = createPttInput({ transmitter, clock, getTalkMode: () => config.talkMode, startPress });

  function updateSubscriptions() {
    const { selectedChannelKey, directChannelKey, isOnDuty } = state.get();
    const topics = isForeground ? [...new Set([...topicWatchers].map(({ topic }) => topic))].sort() : [];
    if (!isOnDuty)
      return subscriptions.setDesired({ channelKey: null, directKey: null, scanKeys: [], topics, isOnDuty });
    // The floor needs a subscription, so a transmission's channel stands in for the selected one until it ends.
    const subscribedKeys = [null, BROADCAST_KEY, directChannelKey, ...config.scanChannelKeys];
    const channelKey = subscribedKeys.includes(transmitChannelKey) ? selectedChannelKey : transmitChannelKey;
    subscriptions.setDesired({
      channelKey,
      directKey: directChannelKey,
      scanKeys: config.scanChannelKeys,
      topics,
      isOnDuty,
    });
  }

  function handleStatus(status, previousStatus) {
    const isLost = previousStatus === 'online' && status === 'offline';
    state.update({ ...NO_ACTIVITY, connection: status });
    subscriptions.setOnline(status === 'online');
    if (status === 'online') {
      if (hasAnnouncedOffline && config.onDuty) cues.playTone('reconnected');
      availability.loadCodec().then(() => receiver.refresh());
      events.emit({ type: 'connected', isReconnect: previousStatus === 'offline' });
    } else {
      transmitter.abort(isLost ? { reason: 'cutOff' } : undefined);
      receiver.endStreams(() => true, { isComplete: false });
      if (isLost && config.onDuty) cues.playTone('disconnected');
    }
    hasAnnouncedOffline = isLost;
  }

  function handleEvent(event) {
    state.update(getActivityPatch(state.get(), event, clock.now()));
    transmitter.handleEvent(event);
    if (event.type === 'floor.granted' && !event.isOwn) {
      receiver.startStream(event);
    } else if (event.type === 'floor.released') {
      const isComplete = event.reason !== 'preempted';
      receiver.endStreams(({ streamId }) => streamId === event.streamId, { isComplete });
    } else if (event.type === 'left') {
      receiver.endStreams(({ channelKey }) => channelKey === event.channelKey, { isComplete: false });
    } else if (event.type === 'resource.changed') {
      subscriptions.retryMissing(state.get().joinedChannelKeys);
    }
    events.emit(event);
  }

  function handleStateChange() {
    const { isInterrupted, isOnDuty, microphonePermission } = state.get();
    if (isInterrupted || !isOnDuty || microphonePermission === 'denied') transmitter.abort();
    receiver.refresh();
    const { transmit, receiving } = state.get();
    if (isVoiceActive !== (transmit.phase !== 'idle' || receiving !== null)) {
      isVoiceActive = !isVoiceActive;
      audioSession.setVoiceActive(isVoiceActive);
    }
  }

  function handleAppState(nextIsForeground) {
    isForeground = nextIsForeground;
    updateSubscriptions();
    if (!isForeground) return FOREGROUND_SOURCES.forEach((source) => input.release(source));
    if (config.endpoint) availability.refreshPermission();
    connection.probe();
  }

  function startPress({ source, target, isLatched }) {
    // In the background nothing shows the override, so a key talks where it usually does.
    const overrideKey = isForeground ? targetOverride?.channelKey : undefined;
    const channelKey = target?.channelKey ?? overrideKey ?? state.get().targetChannelKey;
    // With the phone in a pocket, the cue is the only sign that nobody will hear.
    if (getDisabledReason(state.get(), channelKey)) return cues.playCue('error');
    microphoneTest?.stop();
    transmitter.start({ source, channelKey, kind: target?.sosAlertId ? 'sos' : 'normal', isLatched });
  }

  function updateSelection(patch) {
    const { selectedChannelKey, directChannelKey } = { ...state.get(), ...patch };
    state.update({ ...patch, targetChannelKey: directChannelKey ?? selectedChannelKey });
    updateSubscriptions();
  }

  /** @param {RadioConfig} nextConfig */
  function configure(nextConfig) {
    const hasNewEndpoint = nextConfig.endpoint?.id !== config.endpoint?.id;
    config = nextConfig;
    if (hasNewEndpoint) {
      connection.disconnect();
      receiver.clearReplays();
      replyTarget.clear();
      updateSelection({ directChannelKey: null, notice: null });
    }
    updateSelection({ selectedChannelKey: config.selectedChannelKey, isOnDuty: config.onDuty });
    if (isSessionActive !== (config.endpoint !== null && config.onDuty)) {
      isSessionActive = !isSessionActive;
      audioSession.setActive(isSessionActive);
    }
    if (hasNewEndpoint && config.endpoint) {
      connection.connect(config.endpoint);
      availability.refreshPermission();
      availability.loadCodec();
    }
  }

  /** Joins an active direct session and makes it the default target; `null` leaves it. */
  function setDirectSession(session) {
    const { directChannelKey } = state.get();
    if (directChannelKey !== session?.id && transmitter.getChannelKey() === directChannelKey)
      transmitter.abort();
    updateSelection({ directChannelKey: session?.id ?? null });
  }

  /** Sends presses that have no target to `target`, in the foreground, until the returned function is called. */
  function overrideTarget(target) {
    targetOverride = target;
    return () => {
      if (targetOverride === target) targetOverride = null;
    };
  }

  /** Receives the `overview` or `loc` events, in the foreground, until the returned function is called. */
  function watchTopic(topic) {
    const watcher = { topic };
    topicWatchers.add(watcher);
    updateSubscriptions();
    return () => {
      topicWatchers.delete(watcher);
      updateSubscriptions();
    };
  }

  /** Records 3 s and plays them back. It rejects when the microphone cannot start. */
  async function startMicrophoneTest() {
    if (!availability.canCapture() && !(await availability.prepareCapture())) {
      throw new Error(`capture is unavailable with microphonePermission ${state.get().microphonePermission}`);
    }
    transmitter.abort();
    microphoneTest?.stop();
    microphoneTest = recordMicrophoneTest({
      capture,
      codec,
      clock,
      profile: getProfile(),
      onLevel: levels.emit,
    });
    const { packets, peakLevel } = await microphoneTest.result;
    receiver.playRecording({ id: null, channelKey: null, speakerId: null, kind: 'normal', packets });
    return { peakLevel };
  }

  /** Listens to a server event, or to the local `connected {isReconnect}` and `rejected {reason}`. */
  function onEvent(type, listener) {
    return events.subscribe((event) => event.type === type && listener(event));
  }

  state.subscribe(handleStateChange);
  network.subscribe((isOnline) => (isOnline ? connection.probe() : connection.replaceSocket()));
  appState.subscribe(handleAppState);

  return {
    configure,
    getSnapshot: state.get,
    subscribe: state.subscribe,
    subscribeLevel: levels.subscribe,
    press: input.press,
    release: input.release,
    cancel: input.release,
    interceptPress: input.interceptPress,
    setDirectSession,
    overrideTarget,
    watchTopic,
    onEvent,
    sendEvent: connection.sendEvent,
    reconnect: connection.probe,
    measureRoundTripMs: connection.measureRoundTripMs,
    playReplay: receiver.playReplay,
    stopReplay: receiver.stopReplay,
    playTone: cues.playTone,
    startAlarm: cues.startAlarm,
    startMicrophoneTest,
    requestMicrophonePermission: availability.requestPermission,
    unblockAudio: availability.unblock,
  };
}
