import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createAdhanClip } from '@/scripts/sounds/adhan-clip';
import { getDurationSeconds, getPeakAmplitude, type MonoAudio } from '@/scripts/sounds/audio';
import { synthesizeBeep } from '@/scripts/sounds/beep';
import { buildSounds } from '@/scripts/sounds/build-sounds';
import { decodeWav, encodeWav } from '@/scripts/sounds/wav';

function createTone(durationSeconds: number, sampleRate = 4000): MonoAudio {
  const samples = new Float32Array(durationSeconds * sampleRate).map((_, index) => (index % 20 < 10 ? 0.5 : -0.5));
  return { samples, sampleRate };
}

describe('synthesizeBeep', () => {
  const beep = synthesizeBeep();

  test('lasts 24 s, under the iOS limit', () => {
    expect(getDurationSeconds(beep)).toBe(24);
  });

  test('peaks just below full scale', () => {
    expect(getPeakAmplitude(beep.samples)).toBeCloseTo(0.95);
  });

  test('has an RMS level above -15 dBFS', () => {
    const meanSquare = beep.samples.reduce((sum, sample) => sum + sample ** 2, 0) / beep.samples.length;
    expect(10 * Math.log10(meanSquare)).toBeGreaterThan(-15);
  });
});

describe('WAV encoding', () => {
  const audio = { samples: Float32Array.of(1, -1), sampleRate: 8000 };

  test('writes a canonical 16-bit mono PCM file', () => {
    const riffHeader = '524946462800000057415645';
    const formatChunk = '666d74201000000001000100401f0000803e000002001000';
    const dataChunk = '6461746104000000ff7f0180';
    expect(encodeWav(audio).toString('hex')).toBe(riffHeader + formatChunk + dataChunk);
  });

  test('decodes what it encodes', () => {
    expect(decodeWav(encodeWav(audio))).toEqual(audio);
  });

  test('rejects a truncated file', () => {
    expect(decodeWav(encodeWav(audio).subarray(0, -2))).toBeNull();
  });
});

describe('createAdhanClip', () => {
  test('ends inside the pause', () => {
    const recording = createTone(40);
    recording.samples.fill(0, 17 * recording.sampleRate, 18 * recording.sampleRate);
    expect(getDurationSeconds(createAdhanClip(recording))).toBe(17.25);
  });

  test('fades out when there is no pause', () => {
    expect(createAdhanClip(createTone(40)).samples.at(-1)).toBeCloseTo(0);
  });

  test('halves a sample rate of 44.1 kHz without changing the duration', () => {
    const clip = createAdhanClip(createTone(20, 44_100));
    expect([clip.sampleRate, getDurationSeconds(clip)]).toEqual([22_050, 15]);
  });

  test('rejects a recording under 20 s', () => {
    expect(() => createAdhanClip(createTone(5))).toThrow('5.0 s long');
  });

  test('rejects a silent recording', () => {
    expect(() => createAdhanClip({ samples: new Float32Array(80_000), sampleRate: 4000 })).toThrow('silent');
  });
});

describe('buildSounds', () => {
  let outputDirectory: string;
  const readOutput = (fileName: string) => readFileSync(path.join(outputDirectory, fileName), 'utf8');

  function buildWithFiles(fileNames: string[]): void {
    for (const fileName of fileNames) writeFileSync(path.join(outputDirectory, fileName), '');
    buildSounds(outputDirectory);
  }

  beforeEach(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'prohor-sounds-'));
  });
  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  test('lists a different adhan file for each platform', () => {
    buildWithFiles(['adhan.ogg', 'adhan_clip.wav']);
    expect(JSON.parse(readOutput('manifest.json'))).toEqual({
      android: { beep: 'beep.wav', adhan: 'adhan.ogg' },
      ios: { beep: 'beep.wav', adhan: 'adhan_clip.wav' },
    });
  });

  test('lists no adhan when one of its files is missing', () => {
    buildWithFiles(['adhan.ogg']);
    expect(readOutput('manifest.json')).not.toContain('adhan');
  });

  test('imports no adhan asset without the recording', () => {
    buildWithFiles([]);
    expect(readOutput('assets.ts')).toContain('adhan: null');
  });
});
