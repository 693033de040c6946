import { type QueryClient, useQuery } from '@tanstack/react-query';

import type { ArticleSummary } from '@/lib/domain/articles/article';
import type { Bookmark } from '@/lib/domain/bookmarks/bookmark';
import type { DuaSummary } from '@/lib/domain/duas/dua';
import { parseQuranReference } from '@/lib/domain/quran/reference';
import type { Surah } from '@/lib/domain/quran/surah';
import type { Verse } from '@/lib/domain/quran/verse';
import type { ContentRepositories } from '@/lib/ports/services';

import { createQuranContentsQuery } from './use-quran';
import { useServices } from './use-services';

export type BookmarkTarget =
  | { type: 'verse'; surah: Surah; verse: Verse }
  | { type: 'dua'; dua: DuaSummary }
  | { type: 'article'; article: ArticleSummary };

async function loadTarget(
  { type, refId }: Bookmark,
  { quran, duas, articles }: ContentRepositories,
  queryClient: QueryClient,
): Promise<BookmarkTarget | null> {
  switch (type) {
    case 'verse': {
      const reference = parseQuranReference(refId);
      if (!reference) return null;
      const [[verse], { surahs }] = await Promise.all([
        quran.getVerses(reference),
        queryClient.query(createQuranContentsQuery(quran)),
      ]);
      return verse ? { type, surah: surahs[verse.surah - 1], verse } : null;
    }
    case 'dua': {
      const [dua] = await duas.getSummaries([refId]);
      return dua ? { type, dua } : null;
    }
    case 'article': {
      const article = (await articles.listSummaries()).find(({ id }) => id === refId);
      return article ? { type, article } : null;
    }
  }
}

/** The item that `bookmark` refers to. The data is null when the installed content does not have it. */
export function useBookmarkTarget(bookmark: Bookmark) {
  const services = useServices();
  return useQuery({
    queryKey: ['bookmarkTarget', bookmark.id],
    queryFn: ({ client }) => loadTarget(bookmark, services, client),
  });
}
