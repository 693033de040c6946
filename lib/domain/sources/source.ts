import type { VerseRange } from '../quran/verse';
import type { LocalizedText } from '../text/language';

export const HADITH_BOOKS = ['bukhari', 'muslim', 'abudawud', 'tirmidhi', 'nasai', 'ibnmajah', 'adab-mufrad'] as const;
export type HadithBook = (typeof HADITH_BOOKS)[number];

export const GRADES = ['sahih', 'hasan-sahih', 'hasan', 'hasan-gharib', 'weak', 'very-weak', 'fabricated'] as const;
type Grade = (typeof GRADES)[number];

export const GRADERS = [
  'albani',
  'arnaut',
  'darussalam',
  'tirmidhi',
  'zubair-ali-zai',
  'hakim',
  'ibn-hibban',
  'ibn-hajar',
  'nawawi',
] as const;
type Grader = (typeof GRADERS)[number];

export interface Grading {
  grade: Grade;
  by: Grader;
}

export interface NamedVerseRange extends VerseRange {
  surahName: LocalizedText;
}

export type Source =
  | { kind: 'hadith'; book: HadithBook; number: number; grades: Grading[] }
  | { kind: 'quran'; range: NamedVerseRange }
  | { kind: 'citation'; citation: LocalizedText; grades: Grading[] };
