import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTHS, type ContentWidth, GUTTER } from '@/lib/theme/layout';

/** The height that the floating tab bar covers. 0 outside the tabs. */
export const TabBarInsetContext = createContext(0);

/** A `contentContainerStyle` that centers content at `maxWidth` and keeps it clear of the tab bar and the home bar. */
export function useContentStyle(maxWidth: ContentWidth = 'reading') {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const excessWidth = Math.max(0, width - insets.left - insets.right - CONTENT_WIDTHS[maxWidth]);
  return {
    paddingHorizontal: GUTTER + excessWidth / 2,
    paddingTop: GUTTER,
    paddingBottom: GUTTER + insets.bottom + use(TabBarInsetContext),
  };
}
