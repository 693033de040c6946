import { applyReplacements, type Replacement } from './replacements';
import { toLatinDigits } from '../text/digits';

// Every pattern matches NFKD text. Escapes stand for characters that are invisible or that editors normalise.

const LATIN_REPLACEMENTS: Replacement[] = [
  [/[\u0300-\u036F]/g, ''], // Combining accents.
  [/ß/g, 'ss'],
  [/æ/g, 'ae'],
  [/œ/g, 'oe'],
  [/þ/g, 'th'],
  [/[đð]/g, 'd'],
  [/[əǝ]/g, 'a'],
  [/ħ/g, 'h'],
  [/ı/g, 'i'],
  [/ł/g, 'l'],
  [/ø/g, 'o'],
];

const BANGLA_ENCODING_REPLACEMENTS: Replacement[] = [
  [/\u09CE|\u09A4\u09CD\u200D/g, 'ত'], // Both encodings of khanda ta.
  [/\u09CD\u200C/g, ''], // A visible hasanta, which most writers omit.
  [/\p{Cf}/gu, ''], // Joiners, soft hyphens and direction marks.
  [/\u09CD(?![\u0995-\u09B9])/g, ''], // A hasanta that joins no consonant.
  [/\u09AF\u09BC/g, '\u09DF'], // য়
  [/\u09A1\u09BC/g, '\u09DC'], // ড়
  [/\u09A2\u09BC/g, '\u09DD'], // ঢ়
  [/\u09C7\u09BE|\u09BE\u09C7/g, '\u09CB'], // O-kar, also as reversed by Bijoy converters.
  [/\u09C7\u09D7/g, '\u09CC'], // Ou-kar.
  [/\u0985\u09BE/g, 'আ'],
];

const BANGLA_HOMOPHONE_REPLACEMENTS: Replacement[] = [
  [/\u0981/g, ''], // Chandrabindu.
  [/ী/g, 'ি'],
  [/ূ/g, 'ু'],
  [/ঈ/g, 'ই'],
  [/ঊ/g, 'উ'],
  [/(?<!\u09CD)য|(?<=র\u09CD)য/g, 'জ'], // Not ya-phala, which has no j sound.
  [/[শষছ]/g, 'স'],
  [/ণ/g, 'ন'],
  [/ক্ব/g, 'ক'],
];

const ARABIC_REPLACEMENTS: Replacement[] = [
  [/[\u0648\u0649]\u0670(?=\p{M}*\p{L})/gu, '\u0627'], // Uthmani waw or alef maksura that is read as alef.
  [/[\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u08D3-\u08FF]/g, ''], // Vowels and Quranic marks.
  [/[\u0621\u0640]/g, ''], // Hamza and tatweel.
  [/[\u0671-\u0673]/g, '\u0627'], // Alef forms without a decomposition.
  [/[\u0649\u06CC]/g, '\u064A'], // Alef maksura and Farsi yeh.
  [/[\u0629\u06BE\u06C1]/g, '\u0647'], // Teh marbuta and Urdu heh.
  [/\u06A9/g, '\u0643'], // Keheh.
  [/(?<=[\u0627-\u064A])\u0627(?=[\u0627-\u064A])/g, ''], // Medial alef, which Uthmani spelling often omits.
];

const SEPARATOR_REPLACEMENT: Replacement = [/[^\p{L}\p{M}\p{N}]+/gu, ' '];

const REPLACEMENTS = [
  ...LATIN_REPLACEMENTS,
  ...BANGLA_ENCODING_REPLACEMENTS,
  ...BANGLA_HOMOPHONE_REPLACEMENTS,
  ...ARABIC_REPLACEMENTS,
  SEPARATOR_REPLACEMENT,
];

const APOSTROPHES = /['‘’ʼʻʾʿ`´]/g;

/**
 * Reduces text to its search form: words separated by single spaces, with spelling and encoding variants merged.
 * Apply it to the index and the query alike, and never display the result.
 */
export function foldText(text: string): string {
  const decomposedText = text.replace(APOSTROPHES, '').normalize('NFKD').toLowerCase();
  return applyReplacements(toLatinDigits(decomposedText), REPLACEMENTS).trim();
}

export function splitFoldedWords(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}
