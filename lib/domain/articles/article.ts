import type { ArticleBlock } from './block';
import type { Source } from '../sources/source';
import type { LocalizedText } from '../text/language';

/** In display order. */
export const LEARN_SECTION_IDS = ['rules', 'masail', 'qa', 'sunnah', 'mistakes'] as const;
export type LearnSectionId = (typeof LEARN_SECTION_IDS)[number];

export interface ArticleSummary {
  id: string;
  sectionId: LearnSectionId;
  /** An Ionicons name, validated by the data build. */
  icon: string;
  title: LocalizedText;
  summary: LocalizedText;
}

interface BodySection {
  heading: string;
  blocks: ArticleBlock[];
}

export interface ArticleBody {
  answer: string;
  sections: BodySection[];
  keyPoints: string[];
}

export interface Article extends ArticleSummary {
  body: { bn: ArticleBody; en: ArticleBody | null };
  sources: Source[];
}
