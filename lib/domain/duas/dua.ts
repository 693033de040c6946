import type { NamedVerseRange, Source } from '../sources/source';
import type { LocalizedText } from '../text/language';

/** `guidance` is a hadith with no set words. `customary` is a wording that is not from a hadith. */
export const DUA_KINDS = ['dua', 'guidance', 'customary'] as const;
type DuaKind = (typeof DUA_KINDS)[number];

export interface DuaPart {
  label: LocalizedText | null;
  arabic: string;
  /** The verses that `arabic` is cut from, or null when it is not Quran text. */
  quranRange: NamedVerseRange | null;
  /** In Bangla letters. */
  pronunciation: string;
  /** In Bangla. */
  meaning: string;
  repeatCount: number;
}

export interface Dua {
  id: string;
  kind: DuaKind;
  title: LocalizedText;
  /** When and how often it is said. */
  usage: LocalizedText;
  parts: DuaPart[];
  note: LocalizedText | null;
  sources: Source[];
}

export interface DuaSummary extends Pick<Dua, 'id' | 'kind' | 'title'> {
  /** The opening words of the Bangla meaning. */
  excerpt: string;
}
