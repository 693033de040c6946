import { useContentStyle } from '@/components/shell/use-content-style';
import { useWindowClass } from '@/lib/hooks/use-window-class';
import { GUTTER } from '@/lib/theme/layout';

import { RAIL_WIDTH } from './SurahRail';

/** Centers the reader's content in the width that the rail leaves. */
export function useReaderPadding() {
  const { isSplitPane } = useWindowClass();
  const { paddingHorizontal, paddingBottom } = useContentStyle();
  const railWidth = isSplitPane ? RAIL_WIDTH : 0;
  return { paddingHorizontal: Math.max(GUTTER, paddingHorizontal - railWidth / 2), paddingBottom };
}
