import type { Database } from 'node-sqlite3-wasm';
import * as v from 'valibot';

import { DUA_KINDS, type Dua, type DuaPart } from '@/lib/domain/duas/dua';

import { assertNoErrors } from '../assert-no-errors';
import { vowelledArabicSchema } from './arabic-schema';
import { findDuplicates } from '../content/duplicates';
import { createPassageSchema } from '../content/quran-schemas';
import {
  aliasesSchema,
  banglaTextSchema,
  createKeyedUnionSchema,
  createListSchema,
  idSchema,
  localizedTextSchema,
  mapSchema,
  positiveIntegerSchema,
} from '../content/schemas';
import { createSourcesSchema } from '../content/source-schema';
import { parseYamlFiles, type YamlFile } from '../content/yaml-files';

export interface DuaEntry extends Dua {
  aliases: string[];
  filePath: string;
}

const PART_FIELDS = {
  label: v.nullish(localizedTextSchema, null),
  pronunciation: banglaTextSchema,
  meaning: banglaTextSchema,
  repeat: v.optional(positiveIntegerSchema, 1),
};

function createPartSchema(database: Database) {
  const arabicPartSchema = v.strictObject({ ...PART_FIELDS, arabic: vowelledArabicSchema });
  const quranPartSchema = v.strictObject({ ...PART_FIELDS, quran: createPassageSchema(database) });
  return createKeyedUnionSchema<DuaPart>({
    arabic: mapSchema(arabicPartSchema, ({ repeat, ...part }) => ({ ...part, quranRange: null, repeatCount: repeat })),
    quran: mapSchema(quranPartSchema, ({ repeat, quran, ...part }) => ({
      ...part,
      arabic: quran.arabic,
      quranRange: quran.range,
      repeatCount: repeat,
    })),
  });
}

function createDuaSchema(database: Database) {
  return v.strictObject({
    id: idSchema,
    title: localizedTextSchema,
    aliases: aliasesSchema,
    kind: v.optional(v.picklist(DUA_KINDS), 'dua'),
    usage: localizedTextSchema,
    parts: createListSchema(createPartSchema(database)),
    note: v.nullish(localizedTextSchema, null),
    sources: createSourcesSchema(database),
  });
}

export function parseDuaEntries(files: YamlFile[], database: Database): DuaEntry[] {
  const entries = parseYamlFiles(files, createListSchema(createDuaSchema(database))).flatMap((duas, index) =>
    duas.map((dua) => ({ ...dua, filePath: files[index].path })),
  );
  assertNoErrors(findDuplicates(entries).map(({ filePath, id }) => `${filePath}: id: "${id}" is a duplicate`));
  return entries;
}
