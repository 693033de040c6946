import { toPhoneticKey } from '../phonetic';
import { joinSounds, type SearchEntry } from './entry';
import { listStems } from './stems';
import { removeStopWords } from './stop-words';
import { listSynonyms, listSynonymsBySound } from './synonyms';

/** Matches a `SearchEntry` whose `form` contains `substring`. */
export interface Pattern {
  form: 'words' | 'stems' | 'sounds' | 'joinedSounds';
  substring: string;
  /** From 0 to 1: how likely it is that a match is the intended word. */
  quality: number;
}

const QUALITY = {
  word: 1,
  stem: 0.95,
  synonym: 0.8,
  sound: 0.7,
  stemSound: 0.65,
  prefix: 0.6,
  synonymSound: 0.45,
  partialSound: 0.4,
  shortPrefix: 0.2,
};

// Below these lengths, a pattern matches too many unrelated words.
const MIN_PREFIX_LENGTH = 3;
const MIN_SOUND_LENGTH = 2;
const MIN_SYNONYM_SOUND_LENGTH = 3;
const MIN_SOUND_PREFIX_LENGTH = 4;
const MIN_JOINED_SOUNDS_LENGTH = 5;

const LATIN_PATTERN = /^[a-z]/;
const ARABIC_PATTERN = /^[\u0600-\u06FF]/;

function createWholeWordPatterns(form: Pattern['form'], words: string[], quality: number): Pattern[] {
  return words.map((word) => ({ form, substring: ` ${word} `, quality }));
}

function listSpellingPatterns(word: string): Pattern[] {
  const stems = listStems(word);
  // Arabic joins its article, conjunctions and prepositions to the start of a word.
  const partialWord = ARABIC_PATTERN.test(word) ? word : ` ${word}`;
  const partialQuality = word.length >= MIN_PREFIX_LENGTH ? QUALITY.prefix : QUALITY.shortPrefix;
  return [
    ...createWholeWordPatterns('words', [word], QUALITY.word),
    ...createWholeWordPatterns('stems', stems, QUALITY.stem),
    ...createWholeWordPatterns('stems', listSynonyms(stems), QUALITY.synonym),
    { form: 'words', substring: partialWord, quality: partialQuality },
  ];
}

function listSoundPatterns(word: string): Pattern[] {
  const wordKey = toPhoneticKey(word);
  if (wordKey.length < MIN_SOUND_LENGTH) return [];

  const stemKeys = listStems(word)
    .map(toPhoneticKey)
    .filter((key) => key.length >= MIN_SOUND_LENGTH);
  const synonyms = listSynonymsBySound(stemKeys.filter((key) => key.length >= MIN_SYNONYM_SOUND_LENGTH));
  const patterns = [
    ...createWholeWordPatterns('sounds', [wordKey], QUALITY.sound),
    ...createWholeWordPatterns('sounds', stemKeys, QUALITY.stemSound),
    ...createWholeWordPatterns('stems', synonyms, QUALITY.synonymSound),
  ];
  if (wordKey.length >= MIN_SOUND_PREFIX_LENGTH) {
    patterns.push({ form: 'sounds', substring: ` ${wordKey}`, quality: QUALITY.partialSound });
  }
  return patterns;
}

/** Returns 0 if no pattern matches. */
export function getMatchQuality(patterns: Pattern[], entry: SearchEntry): number {
  let bestQuality = 0;
  for (const { form, substring, quality } of patterns) {
    if (quality > bestQuality && entry[form].includes(substring)) bestQuality = quality;
  }
  return bestQuality;
}

/** A Latin word may be romanised Bangla, so it always matches by sound. Any other does so only if misspelt. */
export function listWordPatterns(foldedWord: string, entries: SearchEntry[]): Pattern[] {
  const patterns = listSpellingPatterns(foldedWord);
  const matchesBySound =
    LATIN_PATTERN.test(foldedWord) || entries.every((entry) => getMatchQuality(patterns, entry) === 0);
  return matchesBySound ? [...patterns, ...listSoundPatterns(foldedWord)] : patterns;
}

export function listPhrasePatterns(foldedWords: string[]): Pattern[] {
  const patterns: Pattern[] = [];
  if (foldedWords.length > 1) {
    patterns.push({ form: 'words', substring: ` ${foldedWords.join(' ')}`, quality: QUALITY.word });
  }
  const joinedSounds = joinSounds(removeStopWords(foldedWords));
  if (joinedSounds.length >= MIN_JOINED_SOUNDS_LENGTH) {
    patterns.push({ form: 'joinedSounds', substring: ` ${joinedSounds}`, quality: QUALITY.prefix });
  }
  return patterns;
}
