import type { SearchEntry } from './entry';

export type SearchForm = 'words' | 'sounds' | 'joinedSounds';

/** Matches a `SearchEntry` whose `form` contains `term`, directly followed by one of `endings`. */
export interface Pattern {
  form: SearchForm;
  term: string;
  /** Whether `term` must be at the start of a word. */
  isAnchored: boolean;
  endings: string[];
  /** From 0 to 1: how likely it is that a match is the intended word. */
  quality: number;
}

/** One form of every entry, one entry a line. A single scan of it is much faster than a scan of each entry. */
interface FormText {
  text: string;
  /** By entry index, the offset in `text` after the entry's line. */
  endOffsets: number[];
}

export type Corpus = Record<SearchForm, FormText>;

/** The quality of the best matching pattern, by entry index. An entry that no pattern matches is absent. */
export type MatchQualities = Map<number, number>;

function createFormText(entries: SearchEntry[], form: SearchForm): FormText {
  const lines = entries.map((entry) => entry[form]);
  const endOffsets: number[] = [];
  let offset = 0;
  for (const line of lines) {
    offset += line.length + 1;
    endOffsets.push(offset);
  }
  return { text: lines.join('\n'), endOffsets };
}

export function createCorpus(entries: SearchEntry[]): Corpus {
  return {
    words: createFormText(entries, 'words'),
    sounds: createFormText(entries, 'sounds'),
    joinedSounds: createFormText(entries, 'joinedSounds'),
  };
}

function findEntryIndexes(corpus: Corpus, { form, term, isAnchored, endings }: Pattern): number[] {
  const { text, endOffsets } = corpus[form];
  const entryIndexes: number[] = [];
  let entryIndex = 0;
  for (let offset = text.indexOf(term); offset !== -1; offset = text.indexOf(term, offset + 1)) {
    if (isAnchored && text[offset - 1] !== ' ') continue;
    if (!endings.some((ending) => text.startsWith(ending, offset + term.length))) continue;
    while (endOffsets[entryIndex] <= offset) entryIndex++;
    entryIndexes.push(entryIndex);
  }
  return entryIndexes;
}

export function matchPatterns(corpus: Corpus, patterns: Pattern[]): MatchQualities {
  const qualities: MatchQualities = new Map();
  for (const pattern of patterns) {
    for (const entryIndex of findEntryIndexes(corpus, pattern)) {
      qualities.set(entryIndex, Math.max(pattern.quality, qualities.get(entryIndex) ?? 0));
    }
  }
  return qualities;
}
