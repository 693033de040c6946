import { foldText } from './fold';
import { applyReplacements, type Replacement } from './replacements';

/** Covers the Bangla characters that `foldText` leaves. Any other, such as the hasanta, is silent. */
const BANGLA_CHARACTERS_BY_SOUND = {
  a: 'অআা',
  i: 'ইিএে',
  o: 'উুও\u09CBঔ\u09CC',
  oi: 'ঐৈ',
  ri: 'ঋৃ',
  b: 'বভ',
  d: 'ডঢদধ',
  f: 'ফ',
  g: 'গঘ',
  h: 'হ',
  j: 'জঝ',
  k: 'কখ',
  l: 'ল',
  m: 'ম',
  n: 'নঞ',
  ng: 'ঙং',
  p: 'প',
  r: 'র\u09DC\u09DD',
  s: 'চস',
  t: 'টঠতথ',
  y: '\u09DF',
};

const SOUND_BY_BANGLA_CHARACTER = new Map(
  Object.entries(BANGLA_CHARACTERS_BY_SOUND).flatMap(([sound, characters]) =>
    [...characters].map((character) => [character, sound]),
  ),
);

const BANGLA_PRONUNCIATION_REPLACEMENTS: Replacement[] = [
  [/\u09CDয|(?<![বমর])\u09CDব/g, ''], // Ya-phala and ba-phala only lengthen their consonant.
  [/[ক-হ\u09DC-\u09DF](?=[ংঅ-হ\u09DC-\u09DF])/g, '$&a'], // The inherent vowel.
];

const CONSONANT_REPLACEMENTS: Replacement[] = [
  [/c+h+|c(?=[eiy])/g, 's'], // "ch" spells both চ and ছ, and `foldText` merges ছ with স.
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/v/g, 'b'],
  [/ph/g, 'f'],
  [/([bdgjkst])h/g, '$1'], // Aspiration.
  [/\Bh\b/g, ''], // A final h.
  [/([a-z])\1+/g, '$1'],
];

const VOWEL_REPLACEMENTS: Replacement[] = [
  [/[uw]/g, 'o'],
  [/o+y?a/g, 'w'], // The glide in dua, doa, dowa and doya.
  [/[ey]/g, 'i'],
  [/\bo/g, 'a'],
  [/\B[ao]/g, ''], // The inherent vowel is typed as a, as o or not at all, so these cannot be compared.
  [/i+/g, 'i'],
];

function romanizeBangla(foldedText: string): string {
  return applyReplacements(foldedText, BANGLA_PRONUNCIATION_REPLACEMENTS).replace(
    /[\u0980-\u09FF]/g,
    (character) => SOUND_BY_BANGLA_CHARACTER.get(character) ?? '',
  );
}

/**
 * A Latin key that a Bangla word shares with its usual romanisations, one key word for each word of `text`.
 * It also merges distinct words (রোজা and রাজা), so rank its matches below those of `foldText`.
 */
export function toPhoneticKey(text: string): string {
  const latinText = romanizeBangla(foldText(text));
  const key = applyReplacements(latinText, [...CONSONANT_REPLACEMENTS, ...VOWEL_REPLACEMENTS]);
  return key.replace(/ +/g, ' ').trim();
}
