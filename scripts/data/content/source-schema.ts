import type { Database } from 'node-sqlite3-wasm';
import * as v from 'valibot';

import { GRADERS, GRADES, HADITH_BOOKS, type HadithBook, type Source } from '@/lib/domain/sources/source';

import { createVerseRangeSchema } from './quran-schemas';
import {
  createKeyedUnionSchema,
  createListSchema,
  LocalizedTextSchema,
  mapSchema,
  PositiveIntegerSchema,
} from './schemas';

const BOOKS_REQUIRING_GRADE: HadithBook[] = ['abudawud', 'tirmidhi', 'nasai', 'ibnmajah'];

const GradesSchema = v.optional(v.array(v.strictObject({ grade: v.picklist(GRADES), by: v.picklist(GRADERS) })), []);

const HadithSchema = v.pipe(
  v.strictObject({ book: v.picklist(HADITH_BOOKS), number: PositiveIntegerSchema, grades: GradesSchema }),
  v.forward(
    v.check(
      ({ book, grades }) => grades.length > 0 || !BOOKS_REQUIRING_GRADE.includes(book),
      ({ input }) => `${input.book} ${input.number} needs a grade`,
    ),
    ['grades'],
  ),
);

const CitationSchema = v.strictObject({ citation: LocalizedTextSchema, grades: GradesSchema });

export function createSourcesSchema(database: Database) {
  const quranSchema = v.strictObject({ quran: createVerseRangeSchema(database) });
  return createListSchema(
    createKeyedUnionSchema<Source>({
      book: mapSchema(HadithSchema, (hadith) => ({ kind: 'hadith', ...hadith })),
      quran: mapSchema(quranSchema, ({ quran }) => ({ kind: 'quran', range: quran })),
      citation: mapSchema(CitationSchema, (citation) => ({ kind: 'citation', ...citation })),
    }),
  );
}
