import type { MonoAudio } from './audio';

/** The first packet of a Vorbis stream starts with this signature, right after the 28-byte Ogg page header. */
const VORBIS_SIGNATURE = '\x01vorbis';
const VORBIS_SIGNATURE_OFFSET = 28;
const PAGE_SIGNATURE = 'OggS';
const PAGE_FLAGS_OFFSET = 5;
const END_OF_STREAM_FLAG = 0x04;

function assertCompleteOggVorbis(file: Buffer): void {
  if (file.indexOf(PAGE_SIGNATURE) !== 0 || file.indexOf(VORBIS_SIGNATURE) !== VORBIS_SIGNATURE_OFFSET) {
    throw new Error('The recording is not an Ogg Vorbis file.');
  }
  const lastPageFlags = file[file.lastIndexOf(PAGE_SIGNATURE) + PAGE_FLAGS_OFFSET];
  if (!(lastPageFlags & END_OF_STREAM_FLAG)) throw new Error('The recording is truncated: no end-of-stream page.');
}

function mixToMono(channels: Float32Array[]): Float32Array {
  return channels[0].map((_, index) => channels.reduce((sum, channel) => sum + channel[index], 0) / channels.length);
}

export async function decodeOggVorbis(file: Buffer): Promise<MonoAudio> {
  assertCompleteOggVorbis(file);
  // The package is ESM only.
  const { OggVorbisDecoder } = await import('@wasm-audio-decoders/ogg-vorbis');
  const decoder = new OggVorbisDecoder();
  await decoder.ready;
  try {
    const { channelData, sampleRate, samplesDecoded, errors } = await decoder.decodeFile(file);
    if (errors.length > 0) throw new Error(errors[0].message);
    if (samplesDecoded === 0) throw new Error('no audio samples');
    return { samples: mixToMono(channelData), sampleRate };
  } catch (error) {
    throw new Error(`The recording could not be decoded (${error}).`);
  } finally {
    decoder.free();
  }
}
