import type { Dua, DuaSummary } from '@/lib/domain/duas/dua';

const EXCERPT_WORD_COUNT = 14;

export function toDuaSummary({ id, kind, title, parts }: Dua): DuaSummary {
  const words = parts.flatMap(({ meaning }) => meaning.split(/\s+/));
  const ellipsis = words.length > EXCERPT_WORD_COUNT ? ' …' : '';
  return { id, kind, title, excerpt: words.slice(0, EXCERPT_WORD_COUNT).join(' ') + ellipsis };
}
