import { foldText } from '../search/fold';

/** The Arabic definite article with its assimilated forms. */
const ARTICLES = foldText('al ad adh an ar as ash at az আল আদ আন আর আস আত আয').split(' ');

export function isArticle(foldedWord: string): boolean {
  return ARTICLES.includes(foldedWord);
}

/** Folds a surah name and removes its article and spaces, so that "Ar-Rahman", "al rahman" and "rahman" are equal. */
export function foldSurahName(name: string): string {
  const words = foldText(name).split(' ');
  const hasArticle = words.length > 1 && isArticle(words[0]);
  return words.slice(hasArticle ? 1 : 0).join('');
}

/** The index keys of a surah name: without its article, and with the article joined on, as in "arrahman". */
export function listSurahNameKeys(name: string): string[] {
  return [foldSurahName(name), foldText(name).replaceAll(' ', '')];
}
