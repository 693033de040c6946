import type { Database } from 'node-sqlite3-wasm';
import * as v from 'valibot';

import { GRADERS, GRADES, HADITH_BOOKS, type HadithBook, type Source } from '@/lib/domain/sources/source';

import { createVerseRangeSchema } from './quran-schemas';
import {
  createKeyedUnionSchema,
  createListSchema,
  localizedTextSchema,
  mapSchema,
  positiveIntegerSchema,
} from './schemas';

const BOOKS_REQUIRING_GRADE: HadithBook[] = ['abudawud', 'tirmidhi', 'nasai', 'ibnmajah'];

const gradesSchema = v.optional(v.array(v.strictObject({ grade: v.picklist(GRADES), by: v.picklist(GRADERS) })), []);

const hadithSchema = v.pipe(
  v.strictObject({ book: v.picklist(HADITH_BOOKS), number: positiveIntegerSchema, grades: gradesSchema }),
  v.forward(
    v.check(
      ({ book, grades }) => grades.length > 0 || !BOOKS_REQUIRING_GRADE.includes(book),
      ({ input }) => `${input.book} ${input.number} needs a grade`,
    ),
    ['grades'],
  ),
);

const citationSchema = v.strictObject({ citation: localizedTextSchema, grades: gradesSchema });

export function createSourcesSchema(database: Database) {
  const quranSchema = v.strictObject({ quran: createVerseRangeSchema(database) });
  return createListSchema(
    createKeyedUnionSchema<Source>({
      book: mapSchema(hadithSchema, (hadith) => ({ kind: 'hadith', ...hadith })),
      quran: mapSchema(quranSchema, ({ quran }) => ({ kind: 'quran', range: quran })),
      citation: mapSchema(citationSchema, (citation) => ({ kind: 'citation', ...citation })),
    }),
  );
}
