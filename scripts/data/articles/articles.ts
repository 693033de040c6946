import ioniconsGlyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { Database } from 'node-sqlite3-wasm';
import * as v from 'valibot';

import { LEARN_SECTION_IDS, type Article } from '@/lib/domain/articles/article';

import { assertNoErrors } from '../assert-no-errors';
import { createBlockSchema, type ReferenceTargets } from './block-schema';
import { findDuplicates } from '../content/duplicates';
import {
  aliasesSchema,
  banglaTextSchema,
  createListSchema,
  localizedTextSchema,
  nonEmptyTextSchema,
} from '../content/schemas';
import { createSourcesSchema } from '../content/source-schema';
import { parseYamlFiles, type YamlFile } from '../content/yaml-files';

export interface ArticleEntry extends Article {
  aliases: string[];
}

const PATH_PATTERN = /^articles\/([a-z]+)\/\d\d-([a-z0-9-]+)\.yaml$/;

// The package's own entry point imports React Native, which Node cannot load, so this reads its glyph map.
const iconSchema = v.picklist(Object.keys(ioniconsGlyphMap), ({ received }) => `${received} is not an Ionicons name`);

function createBodySchema(textSchema: v.GenericSchema<string>, targets: ReferenceTargets) {
  const blocksSchema = createListSchema(createBlockSchema(textSchema, targets));
  return v.strictObject({
    answer: textSchema,
    sections: createListSchema(v.strictObject({ heading: textSchema, blocks: blocksSchema })),
    keyPoints: createListSchema(textSchema),
  });
}

function createArticleSchema(targets: ReferenceTargets) {
  return v.strictObject({
    icon: iconSchema,
    title: localizedTextSchema,
    summary: localizedTextSchema,
    aliases: aliasesSchema,
    body: v.strictObject({
      bn: createBodySchema(banglaTextSchema, targets),
      en: v.nullish(createBodySchema(nonEmptyTextSchema, targets), null),
    }),
    sources: createSourcesSchema(targets.database),
  });
}

function parseArticlePath(path: string) {
  const [, directory, id] = PATH_PATTERN.exec(path) ?? [];
  const sectionId = LEARN_SECTION_IDS.find((candidate) => candidate === directory);
  if (!sectionId) throw new Error(`${path}: the path must be articles/<${LEARN_SECTION_IDS.join('|')}>/<NN>-<id>.yaml`);
  return { path, id, sectionId };
}

/** Sorts by section, and keeps the order of `files` within a section. */
export function parseArticles(files: YamlFile[], database: Database): ArticleEntry[] {
  const locations = files.map((file) => parseArticlePath(file.path));
  assertNoErrors(findDuplicates(locations).map(({ path, id }) => `${path}: the id "${id}" is a duplicate`));

  // Articles link to each other, so a first pass reads every title.
  const articles = parseYamlFiles(files, v.object({ title: localizedTextSchema })).map(({ title }, index) => ({
    id: locations[index].id,
    title,
  }));
  return parseYamlFiles(files, createArticleSchema({ database, articles }))
    .map((article, index) => ({ id: locations[index].id, sectionId: locations[index].sectionId, ...article }))
    .sort((first, second) => LEARN_SECTION_IDS.indexOf(first.sectionId) - LEARN_SECTION_IDS.indexOf(second.sectionId));
}
