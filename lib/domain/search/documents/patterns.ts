import { encodeIndexText } from '../index-text';
import { toPhoneticKey } from '../phonetic';
import { matchPatterns, type Corpus, type MatchQualities, type Pattern, type SearchForm } from './corpus';
import { joinSounds } from './entry';
import { listStems, listSuffixes } from './stems';
import { removeStopWords } from './stop-words';
import { listSynonyms, listSynonymsBySound } from './synonyms';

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

function createPrefixPattern(form: SearchForm, prefix: string, quality: number): Pattern {
  return { form, term: encodeIndexText(prefix), isAnchored: true, endings: [''], quality };
}

function createWholeWordPattern(form: SearchForm, word: string, quality: number): Pattern {
  return { ...createPrefixPattern(form, word, quality), endings: [' '] };
}

function createStemPattern(stem: string, quality: number): Pattern {
  const endings = listSuffixes(stem).map((suffix) => encodeIndexText(`${suffix} `));
  return { ...createPrefixPattern('words', stem, quality), endings };
}

function listSpellingPatterns(word: string): Pattern[] {
  const stems = listStems(word);
  const partialQuality = word.length >= MIN_PREFIX_LENGTH ? QUALITY.prefix : QUALITY.shortPrefix;
  return [
    createWholeWordPattern('words', word, QUALITY.word),
    ...stems.map((stem) => createStemPattern(stem, QUALITY.stem)),
    ...listSynonyms(stems).map((synonym) => createStemPattern(synonym, QUALITY.synonym)),
    // Arabic joins its article, conjunctions and prepositions to the start of a word.
    { ...createPrefixPattern('words', word, partialQuality), isAnchored: !ARABIC_PATTERN.test(word) },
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
    createWholeWordPattern('sounds', wordKey, QUALITY.sound),
    ...stemKeys.map((key) => createWholeWordPattern('sounds', key, QUALITY.stemSound)),
    ...synonyms.map((synonym) => createStemPattern(synonym, QUALITY.synonymSound)),
  ];
  if (wordKey.length >= MIN_SOUND_PREFIX_LENGTH) {
    patterns.push(createPrefixPattern('sounds', wordKey, QUALITY.partialSound));
  }
  return patterns;
}

/** A Latin word may be romanised Bangla, so it always matches by sound. Any other does so only if misspelt. */
export function matchWord(corpus: Corpus, foldedWord: string): MatchQualities {
  const spellingPatterns = listSpellingPatterns(foldedWord);
  if (LATIN_PATTERN.test(foldedWord)) {
    return matchPatterns(corpus, [...spellingPatterns, ...listSoundPatterns(foldedWord)]);
  }
  const spellingMatches = matchPatterns(corpus, spellingPatterns);
  return spellingMatches.size > 0 ? spellingMatches : matchPatterns(corpus, listSoundPatterns(foldedWord));
}

export function matchPhrase(corpus: Corpus, foldedWords: string[]): MatchQualities {
  const patterns: Pattern[] = [];
  if (foldedWords.length > 1) {
    patterns.push(createPrefixPattern('words', foldedWords.join(' '), QUALITY.word));
  }
  const joinedSounds = joinSounds(removeStopWords(foldedWords));
  if (joinedSounds.length >= MIN_JOINED_SOUNDS_LENGTH) {
    patterns.push(createPrefixPattern('joinedSounds', joinedSounds, QUALITY.prefix));
  }
  return matchPatterns(corpus, patterns);
}
