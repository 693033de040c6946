import {
  applyFadeOut,
  getDurationSeconds,
  getPeakAmplitude,
  halveSampleRate,
  normalizeSamples,
  type MonoAudio,
} from './audio';

/** In the pinned recording, the opening takbir ends at a pause at about 17 s. */
const MIN_CLIP_SECONDS = 15;
const MAX_CLIP_SECONDS = 20;
const WINDOW_SECONDS = 0.25;
const MIN_AUDIBLE_AMPLITUDE = 0.01;
const CLIP_PEAK_AMPLITUDE = 0.95;
/** From this rate up, half the rate still carries a voice, and halves the size of the uncompressed clip. */
const DOWNSAMPLE_THRESHOLD_HZ = 44_100;

function getEnergy(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample ** 2, 0);
}

/** Returns the end index of the quietest window between MIN_CLIP_SECONDS and MAX_CLIP_SECONDS. */
function findPauseIndex({ samples, sampleRate }: MonoAudio): number {
  const windowLength = Math.floor(WINDOW_SECONDS * sampleRate);
  let quietest = { endIndex: 0, energy: Infinity };
  for (
    let endIndex = MIN_CLIP_SECONDS * sampleRate;
    endIndex <= MAX_CLIP_SECONDS * sampleRate;
    endIndex += windowLength
  ) {
    const energy = getEnergy(samples.subarray(endIndex - windowLength, endIndex));
    if (energy < quietest.energy) quietest = { endIndex, energy };
  }
  return quietest.endIndex;
}

/** Cuts the opening of `recording` at a pause, because iOS plays only notification sounds under 30 s. */
export function createAdhanClip(recording: MonoAudio): MonoAudio {
  const durationSeconds = getDurationSeconds(recording);
  if (durationSeconds < MAX_CLIP_SECONDS) {
    throw new Error(`The recording is ${durationSeconds.toFixed(1)} s long; the minimum is ${MAX_CLIP_SECONDS} s.`);
  }
  const opening = { ...recording, samples: recording.samples.subarray(0, findPauseIndex(recording)) };
  const { samples, sampleRate } = opening.sampleRate >= DOWNSAMPLE_THRESHOLD_HZ ? halveSampleRate(opening) : opening;
  if (getPeakAmplitude(samples) < MIN_AUDIBLE_AMPLITUDE) {
    throw new Error(`The first ${MIN_CLIP_SECONDS} s of the recording are silent.`);
  }
  return applyFadeOut({ samples: normalizeSamples(samples, CLIP_PEAK_AMPLITUDE), sampleRate }, WINDOW_SECONDS);
}
