import type { Dua } from '../duas/dua';
import type { Verse } from '../quran/verse';
import type { NamedVerseRange, Source } from '../sources/source';
import type { LocalizedText } from '../text/language';

export const LINKED_SCREENS = [
  'home',
  'fasting',
  'quran',
  'duas',
  'duha',
  'calendar',
  'qibla',
  'tasbih',
  'alarms',
  'settings',
] as const;
export type LinkedScreen = (typeof LINKED_SCREENS)[number];

export type LinkTarget =
  | { kind: 'dua'; id: string; title: LocalizedText }
  | { kind: 'article'; id: string; title: LocalizedText }
  | { kind: 'verse'; range: NamedVerseRange }
  | { kind: 'screen'; screen: LinkedScreen };

export type ArticleBlock =
  | { kind: 'paragraph'; text: string }
  | { kind: 'note'; text: string }
  | { kind: 'steps'; items: string[] }
  | { kind: 'bullets'; items: string[] }
  | { kind: 'table'; columns: string[]; rows: string[][] }
  | { kind: 'narration'; text: string; sources: Source[] }
  | { kind: 'dua'; dua: Dua }
  | { kind: 'verse'; range: NamedVerseRange; verses: Verse[] }
  | { kind: 'link'; target: LinkTarget };
