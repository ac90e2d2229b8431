import { readFileSync } from 'node:fs';
import path from 'node:path';

export const SAMPLE_RATE_HZ = 16_000;

/** A 16 kHz, 16-bit mono WAV file. The default was synthesised with espeak-ng. */
export const SPEECH_PATH = path.resolve(
  process.env.SPEECH_FILE ?? path.join(import.meta.dirname, '../fixtures/speech.wav'),
);

const DATA_CHUNK_HEADER_BYTES = 8;

/** Returns the samples of a WAV file; by default, of the speech that the fake microphone plays in a loop. */
export function readSpeechSamples(filePath = SPEECH_PATH) {
  const file = readFileSync(filePath);
  const dataOffset = file.indexOf('data');
  const sampleCount = file.readUInt32LE(dataOffset + 4) / Int16Array.BYTES_PER_ELEMENT;
  return Int16Array.from({ length: sampleCount }, (_, index) =>
    file.readInt16LE(dataOffset + DATA_CHUNK_HEADER_BYTES + index * Int16Array.BYTES_PER_ELEMENT),
  );
}
