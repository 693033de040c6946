import type { Para } from '@/lib/domain/quran/para';
import { parseQuranQuery, type SurahTerm } from '@/lib/domain/quran/query';
import type { Revelation, Surah } from '@/lib/domain/quran/surah';
import type { Verse, VerseRange } from '@/lib/domain/quran/verse';
import { listWordVariants } from '@/lib/domain/quran/word-variants';
import { encodeIndexText, getPrefixUpperBound } from '@/lib/domain/search/index-text';
import { toPhoneticKey } from '@/lib/domain/search/phonetic';
import { intersectPostingLists } from '@/lib/domain/search/posting-list';
import {
  MAX_SURAH_RESULTS,
  MAX_VERSE_RESULTS,
  type QuranRepository,
  type QuranSearchResult,
} from '@/lib/ports/quran-repository';

import type { ReadonlySqlDatabase } from './sql-database';

interface SurahRow {
  number: number;
  name_bn: string;
  name_en: string;
  name_ar: string;
  meaning_bn: string;
  meaning_en: string;
  verse_count: number;
  revelation: Revelation;
}

interface ParaRow {
  number: number;
  first_surah: number;
  first_verse: number;
  last_surah: number;
  last_verse: number;
}

const SELECT_VERSES = 'SELECT surah, verse, arabic, bangla, sajda FROM verses';

/** `verses.id` numbers the Quran's verses from 0. */
const VERSE_ID_COUNT = 6236;

/** A shorter phonetic key is a prefix of too many unrelated names, so it must match a whole name. */
const MIN_PHONETIC_PREFIX_LENGTH = 4;

function toSurah(row: SurahRow): Surah {
  return {
    number: row.number,
    name: { bn: row.name_bn, en: row.name_en },
    arabicName: row.name_ar,
    meaning: { bn: row.meaning_bn, en: row.meaning_en },
    verseCount: row.verse_count,
    revelation: row.revelation,
  };
}

function toPara(row: ParaRow): Para {
  return {
    number: row.number,
    first: { surah: row.first_surah, verse: row.first_verse },
    last: { surah: row.last_surah, verse: row.last_verse },
  };
}

function toSearchResult(surahs: Surah[], verses: Verse[]): QuranSearchResult {
  return { surahs, verses: verses.slice(0, MAX_VERSE_RESULTS), hasMoreVerses: verses.length > MAX_VERSE_RESULTS };
}

export function createQuranRepository(database: ReadonlySqlDatabase): QuranRepository {
  async function listSurahs(): Promise<Surah[]> {
    const rows = await database.getAllAsync<SurahRow>('SELECT * FROM surahs ORDER BY number', []);
    return rows.map(toSurah);
  }

  async function listParas(): Promise<Para[]> {
    const rows = await database.getAllAsync<ParaRow>('SELECT * FROM paras ORDER BY number', []);
    return rows.map(toPara);
  }

  function getVerses({ surah, firstVerse, lastVerse }: VerseRange): Promise<Verse[]> {
    const sql = `${SELECT_VERSES} WHERE surah = ? AND verse BETWEEN ? AND ? ORDER BY verse`;
    return database.getAllAsync<Verse>(sql, [surah, firstVerse, lastVerse]);
  }

  /** Shortest name first, which puts an exact match before prefix matches. */
  function matchSurahNames(column: 'folded' | 'phonetic', pattern: string): Promise<SurahRow[]> {
    return database.getAllAsync<SurahRow>(
      `SELECT surahs.* FROM surah_names JOIN surahs ON number = surah
       WHERE ${column} LIKE ? GROUP BY number ORDER BY min(length(${column})), number LIMIT ?`,
      [pattern, MAX_SURAH_RESULTS],
    );
  }

  async function findSurahRows(term: SurahTerm): Promise<SurahRow[]> {
    if (typeof term === 'number') return database.getAllAsync('SELECT * FROM surahs WHERE number = ?', [term]);
    if (term === '') return [];

    const rows = await matchSurahNames('folded', `${term}%`);
    if (rows.length > 0) return rows;
    const key = toPhoneticKey(term);
    return key === '' ? [] : matchSurahNames('phonetic', key.length < MIN_PHONETIC_PREFIX_LENGTH ? key : `${key}%`);
  }

  /** One posting list for each indexed word that starts with `foldedWord` or with one of its variants. */
  async function findPostingLists(foldedWord: string): Promise<string[]> {
    const prefixes = listWordVariants(foldedWord).map(encodeIndexText);
    // A single row, because a short prefix matches hundreds of words.
    const row = await database.getFirstAsync<{ lists: string | null }>(
      `SELECT group_concat(verse_ids, ',') AS lists FROM verse_words
       WHERE ${prefixes.map(() => 'word BETWEEN ? AND ?').join(' OR ')}`,
      prefixes.flatMap((prefix) => [prefix, getPrefixUpperBound(prefix)]),
    );
    return row?.lists?.split(',') ?? [];
  }

  async function findVersesByWords(words: string[]): Promise<Verse[]> {
    const listGroups = await Promise.all([...new Set(words)].map(findPostingLists));
    const ids = intersectPostingLists(listGroups, VERSE_ID_COUNT).slice(0, MAX_VERSE_RESULTS + 1);
    return database.getAllAsync<Verse>(`${SELECT_VERSES} WHERE id IN (${ids.map(() => '?').join()}) ORDER BY id`, ids);
  }

  async function search(text: string): Promise<QuranSearchResult> {
    const query = parseQuranQuery(text);
    if (!query) return toSearchResult([], []);

    const surahs = (await findSurahRows(query.surah)).map(toSurah);
    if (query.kind === 'text') return toSearchResult(surahs, await findVersesByWords(query.words));
    if (surahs.length === 0) return toSearchResult([], []);

    const { firstVerse, lastVerse } = query;
    return toSearchResult([], await getVerses({ surah: surahs[0].number, firstVerse, lastVerse }));
  }

  return { listSurahs, listParas, getVerses, search };
}
