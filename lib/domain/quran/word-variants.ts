import { foldText } from '../search/fold';

/** Synonyms and spellings that `foldText` keeps apart. The translation mostly uses the first of each group. */
const VARIANT_GROUPS = [
  'নামায সালাত',
  'রোযা সিয়াম সাওম',
  'দোয়া দুআ দোআ',
  'কোরআন কুরআন কোরান',
  'কোরবানী কুরবানী',
  'এবাদত ইবাদত',
  'কেয়ামত কিয়ামত',
  'আখেরাত আখিরাত',
  'রসূল রাসূল',
  'সেজদা সিজদা',
  'জেহাদ জিহাদ',
  'তওবা তাওবা',
  'তওরাত তাওরাত',
  'হেদায়েত হেদায়াত হিদায়াত',
  'নেয়ামত নিয়ামত',
  'এতীম ইয়াতীম',
  'কাফের কাফির',
  'মুশরেক মুশরিক',
  'মুনাফেক মুনাফিক',
  'জালেম জালিম',
  'শেরক শিরক',
  'ইব্রাহীম ইবরাহীম',
  'সুলায়মান সোলায়মান সুলাইমান',
  'মরিয়ম মারইয়াম',
  'ফেরাউন ফেরআউন ফিরআউন',
].map((group) => foldText(group).split(' '));

/** Returns `foldedWord` and its variants, each with the same inflectional suffix. */
export function listWordVariants(foldedWord: string): string[] {
  for (const group of VARIANT_GROUPS) {
    const stem = group.find((variant) => foldedWord.startsWith(variant));
    if (stem) return group.map((variant) => variant + foldedWord.slice(stem.length));
  }
  return [foldedWord];
}
