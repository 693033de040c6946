import { useWindowDimensions } from 'react-native';

import { SPLIT_PANE_MIN_WIDTH, TABLET_MIN_WIDTH } from '@/lib/theme/layout';

export function useWindowClass(): { isTablet: boolean; isSplitPane: boolean } {
  const { width } = useWindowDimensions();
  return { isTablet: width >= TABLET_MIN_WIDTH, isSplitPane: width >= SPLIT_PANE_MIN_WIDTH };
}
