import { useContentStyle } from '@/components/shell/use-content-style';
import { useWindowClass } from '@/lib/hooks/use-window-class';
import { GUTTER } from '@/lib/theme/layout';

/** Beside the rail, the reader's pane already has the reading width, so only the gutter is left. */
export function useReaderPadding() {
  const { isSplitPane } = useWindowClass();
  const { paddingHorizontal, paddingBottom } = useContentStyle();
  return { paddingHorizontal: isSplitPane ? GUTTER : paddingHorizontal, paddingBottom };
}
