import { foldText, splitFoldedWords } from './fold';
import { encodeIndexText } from './index-text';
import { toPhoneticKey } from './phonetic';

/** The values of `place_keys.key_type`. */
export const PLACE_KEY_TYPES = { spelling: 0, phonetic: 1 } as const;
export type PlaceKeyType = (typeof PLACE_KEY_TYPES)[keyof typeof PLACE_KEY_TYPES];

export const MAX_PLACE_RESULTS = 30;

/** A prefix of at most this length matches too many keys to sort per keystroke, so its results are precomputed. */
export const SHORT_PREFIX_LENGTH = 2;

const MAX_QUALIFIER_WORDS = 4;
export const MIN_PHONETIC_KEY_LENGTH = 3;

export interface PlaceLookup {
  keyType: PlaceKeyType;
  key: string;
  /** Folded prefixes of words that the place's region or country must have. */
  qualifierWords: string[];
}

interface QuerySplit {
  name: string;
  qualifierWords: string[];
}

/** Keys have no spaces, so that "নিউ ইয়র্ক" equals "নিউইয়র্ক". */
export function toPlaceKey(name: string, keyType: PlaceKeyType): string {
  const words = keyType === PLACE_KEY_TYPES.phonetic ? toPhoneticKey(name) : foldText(name);
  return encodeIndexText(words.replaceAll(' ', ''));
}

/** The ways to read `query` as a name followed by a qualifier, longest name first. A comma fixes the boundary. */
function listSplits(query: string): QuerySplit[] {
  const [words = [], ...laterParts] = query
    .split(',')
    .map(splitFoldedWords)
    .filter((part) => part.length > 0);
  if (laterParts.length > 0) {
    return [{ name: words.join(' '), qualifierWords: laterParts.flat().slice(0, MAX_QUALIFIER_WORDS) }];
  }
  const nameLengths = words.map((_, index) => words.length - index).slice(0, MAX_QUALIFIER_WORDS + 1);
  return nameLengths.map((length) => ({ name: words.slice(0, length).join(' '), qualifierWords: words.slice(length) }));
}

/** The look-ups for `query`, strictest first. The first that has a match supplies the results. */
export function listPlaceLookups(query: string): PlaceLookup[] {
  const splits = listSplits(query);
  const listLookups = (keyType: PlaceKeyType) =>
    splits.map(({ name, qualifierWords }) => ({ keyType, key: toPlaceKey(name, keyType), qualifierWords }));
  return [
    ...listLookups(PLACE_KEY_TYPES.spelling),
    ...listLookups(PLACE_KEY_TYPES.phonetic).filter(({ key }) => key.length >= MIN_PHONETIC_KEY_LENGTH),
  ];
}
