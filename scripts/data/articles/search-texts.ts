import type { ArticleBody } from '@/lib/domain/articles/article';
import type { ArticleBlock } from '@/lib/domain/articles/block';

import type { ArticleEntry } from './articles';
import type { SearchTexts } from '../content/document-table';

function listBlockTexts(block: ArticleBlock): string[] {
  switch (block.kind) {
    case 'paragraph':
    case 'note':
    case 'narration':
      return [block.text];
    case 'steps':
    case 'bullets':
      return block.items;
    case 'table':
      return [...block.columns, ...block.rows.flat()];
    case 'dua':
      return Object.values(block.dua.title);
    case 'verse':
    case 'link':
      return [];
  }
}

function joinBodyText({ answer, sections, keyPoints }: ArticleBody): string {
  return [answer, ...sections.flatMap(({ blocks }) => blocks.flatMap(listBlockTexts)), ...keyPoints].join(' ');
}

export function toSearchTexts({ title, aliases, summary, body }: ArticleEntry): SearchTexts {
  const bodies = body.en ? [body.bn, body.en] : [body.bn];
  const headings = bodies.flatMap(({ sections }) => sections.map((section) => section.heading));
  return {
    title: Object.values(title),
    alias: aliases,
    summary: [...Object.values(summary), ...headings],
    body: bodies.map(joinBodyText),
  };
}
