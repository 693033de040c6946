import { readFileSync } from 'node:fs';

interface SourceSurah {
  id: number;
  type: 'meccan' | 'medinan';
  verses: { id: number; text: string; translation: string }[];
}

/** The quran-json package as published: its Arabic needs `mapArabic` and its translation needs `applyErrata`. */
export const SOURCE_SURAHS: SourceSurah[] = JSON.parse(
  readFileSync(require.resolve('quran-json/dist/quran_bn.json'), 'utf8'),
);
