import { useWindowDimensions } from 'react-native';

import { MAX_COMBINED_SCALE } from '@/components/reader/ReaderText';
import type { Verse } from '@/lib/domain/quran/verse';
import { useSetting } from '@/lib/hooks/use-store';
import { CONTENT_WIDTHS } from '@/lib/theme/layout';

/** Square points of list per character of Arabic and Bangla at scale 1: 2:282 measures 370, plus a 50% margin. */
const AREA_PER_CHARACTER = 550;
/** FlashList renders this fraction of `drawDistance` behind the scroll direction. */
const TRAILING_FRACTION = 0.6;
const MIN_DRAW_DISTANCE = 500;

/**
 * Sizes at which scrolling up into `skippedVerses` does not jump. Measuring a verse moves the visible ones by the error
 * of its estimated height, and FlashList corrects the offset only if they remain in its render window. So the window
 * must hold the tallest verse, and the estimate must be high, because underestimates of several verses accumulate.
 */
export function useListEstimates(skippedVerses: Verse[]) {
  const { width, fontScale } = useWindowDimensions();
  const [scalePercent] = useSetting('readerScalePercent');
  const scale = Math.min((fontScale * scalePercent) / 100, MAX_COMBINED_SCALE);
  const maxLength = Math.max(0, ...skippedVerses.map(({ arabic, bangla }) => arabic.length + bangla.length));
  const maxHeight = (maxLength * AREA_PER_CHARACTER * scale ** 2) / Math.min(width, CONTENT_WIDTHS.reading);
  return { itemHeight: maxHeight / 2, drawDistance: Math.max(MIN_DRAW_DISTANCE, maxHeight / TRAILING_FRACTION) };
}
