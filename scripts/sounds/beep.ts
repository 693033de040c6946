import { applyFadeOut, normalizeSamples, type MonoAudio } from './audio';

/** The highest partial is 3,136 Hz, below this rate's Nyquist frequency. */
const SAMPLE_RATE = 8000;
const PHRASE_SECONDS = 3;
const PHRASE_FADE_SECONDS = 0.4;
const ATTACK_SECONDS = 0.008;
const DECAY_SECONDS = 0.4;
const SECOND_HARMONIC_GAIN = 0.25;

/** One entry for each repetition of the phrase: the volume rises over the first three. */
const PHRASE_PEAK_AMPLITUDES = [0.55, 0.75, 0.95, 0.95, 0.95, 0.95, 0.95, 0.95];

/** Two rising G major arpeggios, in the range where phone speakers are loudest. */
const NOTES = [
  { startSeconds: 0, frequency: 783.99 },
  { startSeconds: 0.22, frequency: 987.77 },
  { startSeconds: 0.44, frequency: 1174.66 },
  { startSeconds: 1.1, frequency: 987.77 },
  { startSeconds: 1.32, frequency: 1174.66 },
  { startSeconds: 1.54, frequency: 1567.98 },
];

function getNoteSample(frequency: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;
  const envelope = Math.min(1, elapsedSeconds / ATTACK_SECONDS) * Math.exp(-elapsedSeconds / DECAY_SECONDS);
  const phase = 2 * Math.PI * frequency * elapsedSeconds;
  // The harmonic decays twice as fast as the fundamental, as in a struck chime.
  return envelope * Math.sin(phase) + envelope ** 2 * SECOND_HARMONIC_GAIN * Math.sin(2 * phase);
}

function synthesizePhrase(): MonoAudio {
  const samples = new Float32Array(PHRASE_SECONDS * SAMPLE_RATE).map((_, index) =>
    NOTES.reduce((sum, note) => sum + getNoteSample(note.frequency, index / SAMPLE_RATE - note.startSeconds), 0),
  );
  return applyFadeOut({ samples, sampleRate: SAMPLE_RATE }, PHRASE_FADE_SECONDS);
}

export function synthesizeBeep(): MonoAudio {
  const phraseSamples = synthesizePhrase().samples;
  const samples = new Float32Array(phraseSamples.length * PHRASE_PEAK_AMPLITUDES.length);
  PHRASE_PEAK_AMPLITUDES.forEach((peakAmplitude, index) => {
    samples.set(normalizeSamples(phraseSamples, peakAmplitude), index * phraseSamples.length);
  });
  return { samples, sampleRate: SAMPLE_RATE };
}
