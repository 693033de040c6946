import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { VerseKey } from '@/lib/domain/quran/verse';
import { persistRecord } from '@/lib/store/writes';

import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

const READING_POSITION_KEY = ['readingPosition'];

/** The last verse read. The query's data is null until a surah has been opened. */
export function useReadingPosition() {
  const services = useServices();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const positionQuery = useQuery({
    queryKey: READING_POSITION_KEY,
    queryFn: () => services.bookmarks.loadReadingPosition(),
    gcTime: Infinity,
  });

  function savePosition(position: VerseKey): void {
    queryClient.setQueryData(READING_POSITION_KEY, position);
    dispatch(persistRecord('readingPosition', ({ bookmarks }) => bookmarks.saveReadingPosition(position)));
  }

  return { positionQuery, savePosition };
}
