import type { Grading, NamedVerseRange, Source } from '@/lib/domain/sources/source';
import { localizeDigits } from '@/lib/domain/text/digits';
import type { Language } from '@/lib/domain/text/language';

import { i18n } from './i18n';

/** `Surah Al-Baqarah 2:285-286`. */
export function formatVerseRange(range: NamedVerseRange, language: Language): string {
  const { surah, surahName, firstVerse, lastVerse } = range;
  const verses = firstVerse === lastVerse ? firstVerse : `${firstVerse}-${lastVerse}`;
  const name = i18n.getFixedT(language)('reader.surah', { name: surahName[language] });
  return `${name} ${localizeDigits(`${surah}:${verses}`, language)}`;
}

function appendGrades(reference: string, grades: Grading[], language: Language): string {
  if (grades.length === 0) return reference;
  const t = i18n.getFixedT(language);
  const gradeTexts = grades.map(({ grade, by }) =>
    t('reader.grading', { grader: t(`reader.graders.${by}`), grade: t(`reader.grades.${grade}`) }),
  );
  return `${reference} (${gradeTexts.join('; ')})`;
}

/** `Abu Dawud 2357 (al-Albani: hasan)`. */
export function formatSource(source: Source, language: Language): string {
  if (source.kind === 'quran') return formatVerseRange(source.range, language);
  if (source.kind === 'citation') return appendGrades(source.citation[language], source.grades, language);
  const book = i18n.getFixedT(language)(`reader.books.${source.book}`);
  return appendGrades(`${book} ${localizeDigits(source.number, language)}`, source.grades, language);
}
