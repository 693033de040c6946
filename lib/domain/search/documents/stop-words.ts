import { foldText } from '../fold';

/** Words that frame a query without naming its subject. */
const STOP_WORDS = new Set(
  foldText(`
    দোয়া দুআ দোআ দুয়া দোয়ায়ে দুআয়ে dua duas duaa doa dowa doya duya supplication
    কি কী কীভাবে কেন কোন কখন কত কয় জন্য থেকে ও এবং বা এর যে করা করার করলে করতে করে হয় হবে হলে যায় যাবে
    ki kivabe kibhabe keno kokhon koto koy jonno jonne theke o er kora korar korle korte kore hoy hobe hole jay jabe
    a an and are at can do does for how i in is it my of on or the to up what when while why with
  `).split(' '),
);

/** Keeps every word if all are stop words. */
export function removeStopWords(foldedWords: string[]): string[] {
  const keywords = foldedWords.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : foldedWords;
}
