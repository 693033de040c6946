import type { Dua, DuaSummary } from '@/lib/domain/duas/dua';
import { truncateWords } from '@/lib/domain/text/truncate-words';

const EXCERPT_WORD_COUNT = 14;

export function toDuaSummary({ id, kind, title, parts }: Dua): DuaSummary {
  const words = parts.flatMap(({ meaning }) => meaning.split(/\s+/));
  return { id, kind, title, excerpt: truncateWords(words, EXCERPT_WORD_COUNT) };
}
