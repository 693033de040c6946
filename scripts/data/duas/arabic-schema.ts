import * as v from 'valibot';

import { nonEmptyTextSchema } from '../content/schemas';

const ARABIC_TEXT_PATTERN = /^[\u0600-\u06FF\p{P} ]+$/u;

/** The lam of the article, which has no mark when it is assimilated to a letter with a shadda. */
const ASSIMILATED_LAM = /\u0644(?=\p{L}\p{M}?\u0651)/gu;

/** A letter, other than the long vowels alef, waw and yeh, with no vowel sign, sukun or superscript alef. */
const UNVOWELLED_CONSONANT = /(?![\u0622\u0627\u0648-\u064A\u0671])\p{L}(?!\u0651?[\u064B-\u0650\u0652\u0670])/u;

function listUnvowelledWords(text: string): string[] {
  return text.split(' ').filter((word) => UNVOWELLED_CONSONANT.test(word.replace(ASSIMILATED_LAM, '')));
}

export const vowelledArabicSchema = v.config(
  v.pipe(
    nonEmptyTextSchema,
    v.regex(ARABIC_TEXT_PATTERN, 'the text has a character that is not Arabic'),
    v.check(
      (text) => listUnvowelledWords(text).length === 0,
      ({ input }) => `unvowelled Arabic: ${listUnvowelledWords(input).join(' ')}`,
    ),
  ),
  { abortPipeEarly: true },
);
