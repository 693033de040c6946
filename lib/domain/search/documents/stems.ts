import { foldText } from '../fold';

const BANGLA_SUFFIXES = 'ের র এর য়ের ে তে য় কে দের গুলো টি টা ানো ানোর ার ালে লে';
const ROMANIZED_BANGLA_SUFFIXES = 'er r yer e te ke der ano anor ar ale le';
const ENGLISH_SUFFIXES = 's es ing ed';
const SUFFIXES = foldText(`${BANGLA_SUFFIXES} ${ROMANIZED_BANGLA_SUFFIXES} ${ENGLISH_SUFFIXES}`).split(' ');

/** Latin spelling writes out the vowel that a Bangla consonant implies, so its stems are longer. */
function getMinStemLength(word: string): number {
  return /^[a-z]/.test(word) ? 3 : 2;
}

/** The inverse of `listStems`: what may follow `stem` in a word that has it as a stem, starting with nothing. */
export function listSuffixes(stem: string): string[] {
  return stem.length >= getMinStemLength(stem) ? ['', ...SUFFIXES] : [''];
}

/** Returns `foldedWord`, then each stem that removing one inflectional suffix would leave. */
export function listStems(foldedWord: string): string[] {
  const stems = SUFFIXES.filter((suffix) => foldedWord.endsWith(suffix))
    .map((suffix) => foldedWord.slice(0, -suffix.length))
    .filter((stem) => stem.length >= getMinStemLength(foldedWord));
  return [foldedWord, ...stems];
}
