import type { MonoAudio } from './audio';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

function createHeader(sampleRate: number, dataBytes: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  header.writeUInt16LE(PCM_FORMAT, 20);
  header.writeUInt16LE(CHANNEL_COUNT, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** Encodes 16-bit mono PCM, which both platforms accept as a notification sound. */
export function encodeWav({ samples, sampleRate }: MonoAudio): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) =>
    data.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE),
  );
  return Buffer.concat([createHeader(sampleRate, data.length), data]);
}

/** Returns null unless `file` is a complete 16-bit mono PCM WAV file with the canonical 44-byte header. */
export function decodeWav(file: Buffer): MonoAudio | null {
  if (file.length < HEADER_BYTES || file.toString('ascii', 8, 16) !== 'WAVEfmt ') return null;
  const sampleRate = file.readUInt32LE(24);
  const data = file.subarray(HEADER_BYTES);
  if (!file.subarray(0, HEADER_BYTES).equals(createHeader(sampleRate, data.length))) return null;

  const samples = new Float32Array(data.length / BYTES_PER_SAMPLE).map(
    (_, index) => data.readInt16LE(index * BYTES_PER_SAMPLE) / MAX_SAMPLE_VALUE,
  );
  return { samples, sampleRate };
}
