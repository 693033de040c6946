import { foldText } from '../fold';
import { encodeIndexText } from '../index-text';
import { toPhoneticKey } from '../phonetic';
import { listStems } from './stems';
import { removeStopWords } from './stop-words';

export type SearchField = 'title' | 'alias' | 'summary' | 'recitation' | 'body';

/** One text of a document in its search forms. In each form, a space precedes and follows every item. */
export interface SearchEntry {
  documentId: string;
  field: SearchField;
  /** Folded and encoded, in their original order. */
  words: string;
  /** The phonetic keys of the words and of their stems. */
  sounds: string;
  /** The output of `joinSounds` from each word onward. Empty for prose. */
  joinedSounds: string;
  keywordCount: number;
}

const JOINED_WORD_COUNT = 6;
const JOINED_SOUNDS_LENGTH = 10;

/** A phonetic key of the start of `words` that ignores word boundaries, which vary in transliterated Arabic. */
export function joinSounds(words: string[]): string {
  return toPhoneticKey(words.slice(0, JOINED_WORD_COUNT).join(' '))
    .replace(/[ ah]/g, '') // `toPhoneticKey` keeps or drops a and h by their position in the word.
    .replace(/(.)\1+/g, '$1')
    .slice(0, JOINED_SOUNDS_LENGTH);
}

function joinDistinct(items: string[]): string {
  return ` ${[...new Set(items)].join(' ')} `;
}

export function createSearchEntry(documentId: string, field: SearchField, text: string): SearchEntry {
  const words = foldText(text).split(' ');
  const stems = [...new Set(words)].flatMap(listStems);
  const isProse = field === 'summary' || field === 'body';
  return {
    documentId,
    field,
    words: encodeIndexText(` ${words.join(' ')} `),
    sounds: joinDistinct(stems.map(toPhoneticKey)),
    joinedSounds: isProse ? '' : joinDistinct(words.map((_, index) => joinSounds(words.slice(index)))),
    keywordCount: removeStopWords(words).length,
  };
}
