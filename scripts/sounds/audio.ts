/** Mono audio. Samples range from -1 to 1. */
export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

export function getDurationSeconds({ samples, sampleRate }: MonoAudio): number {
  return samples.length / sampleRate;
}

export function getPeakAmplitude(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function normalizeSamples(samples: Float32Array, peakAmplitude: number): Float32Array {
  const gain = peakAmplitude / getPeakAmplitude(samples);
  return samples.map((sample) => sample * gain);
}

/** Fades the last `fadeSeconds` linearly to zero, which prevents a click at the end. */
export function applyFadeOut({ samples, sampleRate }: MonoAudio, fadeSeconds: number): MonoAudio {
  const fadeSampleCount = fadeSeconds * sampleRate;
  const lastIndex = samples.length - 1;
  return {
    samples: samples.map((sample, index) => sample * Math.min(1, (lastIndex - index) / fadeSampleCount)),
    sampleRate,
  };
}

export function halveSampleRate({ samples, sampleRate }: MonoAudio): MonoAudio {
  const pairAverages = new Float32Array(Math.floor(samples.length / 2)).map(
    (_, index) => (samples[2 * index] + samples[2 * index + 1]) / 2,
  );
  return { samples: pairAverages, sampleRate: sampleRate / 2 };
}
