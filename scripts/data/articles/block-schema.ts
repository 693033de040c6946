import type { Database } from 'node-sqlite3-wasm';
import * as v from 'valibot';

import type { ArticleSummary } from '@/lib/domain/articles/article';
import { LINKED_SCREENS, type ArticleBlock, type LinkTarget } from '@/lib/domain/articles/block';
import type { Dua } from '@/lib/domain/duas/dua';
import type { Verse, VerseRange } from '@/lib/domain/quran/verse';

import { createParserSchema } from '../../parser-schema';
import { createVerseRangeSchema } from '../content/quran-schemas';
import { createListSchema, createSingleKeySchema, mapSchema } from '../content/schemas';
import { createSourcesSchema } from '../content/source-schema';

/** What a block may refer to. `database` must already have the Quran and dua tables. */
export interface ReferenceTargets {
  database: Database;
  articles: Pick<ArticleSummary, 'id' | 'title'>[];
}

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;

function readDua(database: Database, id: string): Dua | null {
  const row = database.get('SELECT document FROM duas WHERE id = ?', [id]);
  return row ? JSON.parse(String(row.document)) : null;
}

function readVerses(database: Database, { surah, firstVerse, lastVerse }: VerseRange): Verse[] {
  const sql =
    'SELECT surah, verse, arabic, bangla, sajda FROM verses WHERE surah = ? AND verse BETWEEN ? AND ? ORDER BY verse';
  return database.all(sql, [surah, firstVerse, lastVerse]) as unknown as Verse[];
}

function createDuaSchema(database: Database) {
  return createParserSchema((id) => readDua(database, id), 'the id of a dua');
}

function createLinkSchema({ database, articles }: ReferenceTargets) {
  const findArticle = (id: string) => articles.find((article) => article.id === id) ?? null;
  const articleSchema = createParserSchema(findArticle, 'the id of an article');
  return createSingleKeySchema<LinkTarget>({
    dua: mapSchema(createDuaSchema(database), ({ id, title }) => ({ kind: 'dua', id, title })),
    article: mapSchema(articleSchema, ({ id, title }) => ({ kind: 'article', id, title })),
    verse: mapSchema(createVerseRangeSchema(database), (range) => ({ kind: 'verse', range })),
    screen: mapSchema(v.picklist(LINKED_SCREENS), (screen) => ({ kind: 'screen', screen })),
  });
}

function createTableSchema(textSchema: v.GenericSchema<string>) {
  return v.pipe(
    v.strictObject({
      columns: v.pipe(v.array(textSchema), v.minLength(MIN_COLUMN_COUNT), v.maxLength(MAX_COLUMN_COUNT)),
      rows: createListSchema(v.array(textSchema)),
    }),
    v.check(
      ({ columns, rows }) => rows.every((row) => row.length === columns.length),
      ({ input }) => `every row must have ${input.columns.length} cells, one for each column`,
    ),
  );
}

export function createBlockSchema(textSchema: v.GenericSchema<string>, targets: ReferenceTargets) {
  const { database } = targets;
  const narrationSchema = v.strictObject({ text: textSchema, sources: createSourcesSchema(database) });
  return createSingleKeySchema<ArticleBlock>({
    paragraph: mapSchema(textSchema, (text) => ({ kind: 'paragraph', text })),
    note: mapSchema(textSchema, (text) => ({ kind: 'note', text })),
    steps: mapSchema(createListSchema(textSchema), (items) => ({ kind: 'steps', items })),
    bullets: mapSchema(createListSchema(textSchema), (items) => ({ kind: 'bullets', items })),
    table: mapSchema(createTableSchema(textSchema), (table) => ({ kind: 'table', ...table })),
    narration: mapSchema(narrationSchema, (narration) => ({ kind: 'narration', ...narration })),
    dua: mapSchema(createDuaSchema(database), (dua) => ({ kind: 'dua', dua })),
    verse: mapSchema(createVerseRangeSchema(database), (range) => ({
      kind: 'verse',
      range,
      verses: readVerses(database, range),
    })),
    link: mapSchema(createLinkSchema(targets), (target) => ({ kind: 'link', target })),
  });
}
