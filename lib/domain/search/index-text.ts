/** The Bangla letters and signs that `foldText` leaves, in code point order. */
const BANGLA_CHARACTERS = 'ংঃঅআইউঋএঐওঔকখগঘঙচজঝঞটঠডঢতথদধনপফবভমযরলসহািুৃেৈ\u09CB\u09CC\u09CD\u09DC\u09DD\u09DF';

/** Parallel to `BANGLA_CHARACTERS`. Folded text has no capitals or punctuation, so these cannot collide with it. */
const ASCII_CODES = '!#$&()*+,-./:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[]^{|}';

const CODE_BY_CHARACTER = new Map([...BANGLA_CHARACTERS].map((character, index) => [character, ASCII_CODES[index]]));

/**
 * Replaces each Bangla character of `foldedText`, three bytes in UTF-8, with a one-byte code.
 * The mapping is one-to-one, so prefix and substring matches are unchanged. Apply it to the index and the query alike.
 */
export function encodeIndexText(foldedText: string): string {
  return foldedText.replace(/[\u0980-\u09FF]/g, (character) => CODE_BY_CHARACTER.get(character) ?? character);
}

/** The keys that start with `prefix` sort between `prefix` and the returned text. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\uFFFD`;
}
