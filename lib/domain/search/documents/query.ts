import { foldText } from '../fold';
import { toPhoneticKey } from '../phonetic';
import { joinSounds } from './entry';
import { listStems } from './stems';
import { removeStopWords } from './stop-words';
import { SYNONYM_GROUPS } from './synonyms';

/** Matches a `SearchEntry` whose `form` contains `substring`. */
export interface Pattern {
  form: 'words' | 'stems' | 'sounds' | 'joinedSounds';
  substring: string;
  /** From 0 to 1: how likely a match is the word that was meant. */
  quality: number;
}

export interface DocumentQuery {
  /** For each keyword, its alternative patterns. */
  terms: Pattern[][];
  /** Patterns for the query as a whole. */
  phrase: Pattern[];
}

const QUALITY = { word: 1, stem: 0.9, synonym: 0.8, sound: 0.7, prefix: 0.6, looseSound: 0.4 };

/** Bounds the work that a pasted paragraph causes. */
const MAX_QUERY_WORDS = 12;

// Shorter phonetic keys match too many unrelated words.
const MIN_SOUND_LENGTH = 2;
const MIN_SOUND_PREFIX_LENGTH = 4;
const MIN_JOINED_SOUNDS_LENGTH = 5;

const LATIN_PATTERN = /^[a-z]/;
const ARABIC_PATTERN = /^[\u0600-\u06FF]/;

function listSynonyms(stems: string[]): string[] {
  return SYNONYM_GROUPS.filter((group) => stems.some((stem) => group.includes(stem))).flat();
}

function listSpellingPatterns(word: string): Pattern[] {
  const stems = listStems(word);
  // Arabic joins its article, conjunctions and prepositions to the start of a word.
  const partialWord = ARABIC_PATTERN.test(word) ? word : ` ${word}`;
  return [
    { form: 'words', substring: ` ${word} `, quality: QUALITY.word },
    ...stems.map((stem): Pattern => ({ form: 'stems', substring: ` ${stem} `, quality: QUALITY.stem })),
    ...listSynonyms(stems).map((stem): Pattern => ({
      form: 'stems',
      substring: ` ${stem} `,
      quality: QUALITY.synonym,
    })),
    { form: 'words', substring: partialWord, quality: QUALITY.prefix },
  ];
}

function listSoundPatterns(word: string): Pattern[] {
  const keys = listStems(word).map(toPhoneticKey);
  const quality = LATIN_PATTERN.test(word) ? QUALITY.sound : QUALITY.looseSound;
  const patterns = keys
    .filter((key) => key.length >= MIN_SOUND_LENGTH)
    .map((key): Pattern => ({
      form: 'sounds',
      substring: ` ${key} `,
      quality: key === keys[0] ? quality : quality * QUALITY.stem,
    }));
  if (keys[0].length < MIN_SOUND_PREFIX_LENGTH) return patterns;
  return [...patterns, { form: 'sounds', substring: ` ${keys[0]}`, quality: quality * QUALITY.prefix }];
}

function listPhrasePatterns(words: string[]): Pattern[] {
  const patterns: Pattern[] = [];
  if (words.length > 1) patterns.push({ form: 'words', substring: ` ${words.join(' ')}`, quality: QUALITY.word });
  const joinedSounds = joinSounds(removeStopWords(words).join(' '));
  if (joinedSounds.length >= MIN_JOINED_SOUNDS_LENGTH) {
    patterns.push({ form: 'joinedSounds', substring: joinedSounds, quality: QUALITY.looseSound });
  }
  return patterns;
}

export function parseDocumentQuery(text: string): DocumentQuery {
  const words = foldText(text).split(' ').filter(Boolean).slice(0, MAX_QUERY_WORDS);
  return {
    terms: removeStopWords(words).map((word) => [...listSpellingPatterns(word), ...listSoundPatterns(word)]),
    phrase: listPhrasePatterns(words),
  };
}
