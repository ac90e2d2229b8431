/**
 * What a platform supplies to the radio. Samples are mono, 16 kHz, from -1 to 1. Every `on…` method
 * returns the function that removes its listener.
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} MicrophonePermission
 *
 * @typedef {object} MicrophoneAdapter
 * @property {() => Promise<MicrophonePermission>} getPermission
 * @property {() => Promise<MicrophonePermission>} requestPermission
 * @property {(listener: (permission: MicrophonePermission) => void) => () => void} onPermissionChange
 * @property {(onSamples: (samples: Float32Array) => void) => Promise<void>} start Delivers chunks of
 *   any length. Rejects when capture cannot start. Calls of `start` and `stop` never overlap.
 * @property {() => Promise<void>} stop Resolves after the audio spoken before the call was delivered.
 * @property {boolean} canSelectDevice When true, the adapter also has `listDevices()`, which resolves to
 *   `[{id, name}]`, `onDevicesChange(listener)` and `selectDevice(id | null)`.
 *
 * @typedef {object} PlaybackAdapter
 * @property {(samples: Float32Array) => void} enqueue Plays speech without a gap after what is queued.
 * @property {() => number} getQueuedMs Unplayed speech, by the audio clock.
 * @property {() => void} clear Discards unplayed speech.
 * @property {(listener: () => void) => () => void} onProgress Fires from the audio clock at least once
 *   per finished speech buffer, the last one included.
 * @property {(samples: Float32Array) => void} playTone Uses a second queue, so speech is not delayed.
 * @property {() => boolean} isBlocked True while the browser waits for a user gesture.
 * @property {(listener: () => void) => () => void} onBlockedChange
 * @property {() => void} unblock Call it from a user gesture.
 *
 * @typedef {object} OpusEncoder
 * @property {(frame: Float32Array) => Uint8Array} encode Takes one 20 ms frame.
 * @property {() => void} close
 *
 * @typedef {object} OpusDecoder
 * @property {(packet: Uint8Array) => Float32Array} decode Throws when the packet is invalid.
 * @property {() => Float32Array} conceal Extrapolates one 20 ms frame in place of a missing packet.
 * @property {() => void} close
 *
 * @typedef {object} CodecAdapter
 * @property {() => Promise<void>} load Must resolve before the other methods are called.
 * @property {(options: {bitrate: number}) => OpusEncoder} createEncoder
 * @property {() => OpusDecoder} createDecoder
 *
 * @typedef {object} AudioSessionAdapter
 * @property {(isActive: boolean) => void} setActive True while the user is on duty in an organisation.
 * @property {(isActive: boolean) => void} setVoiceActive True while speech is sent or played.
 * @property {(listener: (isInterrupted: boolean) => void) => () => void} onInterruption A phone call.
 *
 * @typedef {object} HapticsAdapter
 * @property {(kind: 'granted' | 'warning' | 'error') => void} play
 *
 * @typedef {object} SocketAdapter
 * @property {(options: {url: string, token: string, protocols: string[]}) => WebSocket} open
 */
export {};
