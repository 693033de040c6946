import { foldText } from '../fold';
import { toPhoneticKey } from '../phonetic';
import { listStems } from './stems';
import { removeStopWords } from './stop-words';

export type SearchField = 'title' | 'alias' | 'summary' | 'recitation' | 'body';

/** One text of a document in its search forms. In `words`, `stems` and `sounds`, a space surrounds every item. */
export interface SearchEntry {
  documentId: string;
  field: SearchField;
  /** Folded, in their original order. */
  words: string;
  stems: string;
  /** The phonetic keys of `stems`. */
  sounds: string;
  /** The output of `joinSounds`. Empty for prose. */
  joinedSounds: string;
  keywordCount: number;
}

/** A phonetic key that ignores word boundaries, which writers of transliterated Arabic do not agree on. */
export function joinSounds(text: string): string {
  return toPhoneticKey(text)
    .replace(/[ ah]/g, '') // `toPhoneticKey` keeps or drops a and h by their position in the word.
    .replace(/(.)\1+/g, '$1');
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
    words: ` ${words.join(' ')} `,
    stems: joinDistinct(stems),
    sounds: joinDistinct(stems.map(toPhoneticKey)),
    joinedSounds: isProse ? '' : joinSounds(text),
    keywordCount: removeStopWords(words).length,
  };
}
