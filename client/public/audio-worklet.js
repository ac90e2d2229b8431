// A static file, because a strict content security policy refuses a worklet from a blob: URL.

/** Posts every block of its input to the main thread, until it receives a message. */
class CaptureProcessor extends AudioWorkletProcessor {
  isOpen = true;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.isOpen = false;
    };
  }

  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return this.isOpen;
  }
}

/** Plays posted buffers back to back. A `null` message empties the queue. */
class QueueProcessor extends AudioWorkletProcessor {
  buffers = [];
  queuedSampleCount = 0;
  messageCount = 0;

  constructor() {
    super();
    this.port.onmessage = ({ data: samples }) => {
      this.messageCount += 1;
      if (samples) {
        this.buffers.push(samples);
        this.queuedSampleCount += samples.length;
      } else {
        this.buffers = [];
        this.queuedSampleCount = 0;
      }
    };
  }

  process(inputs, [[output]]) {
    if (this.buffers.length === 0) return true;
    let offset = 0;
    while (offset < output.length && this.buffers.length > 0) {
      const buffer = this.buffers.shift();
      const part = buffer.subarray(0, output.length - offset);
      output.set(part, offset);
      offset += part.length;
      if (part.length < buffer.length) this.buffers.unshift(buffer.subarray(part.length));
    }
    this.queuedSampleCount -= offset;
    const endSampleIndex = currentFrame + offset + this.queuedSampleCount;
    this.port.postMessage({ messageCount: this.messageCount, endSampleIndex });
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
registerProcessor('queue', QueueProcessor);
