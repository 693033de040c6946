import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';

import type { ContentWidth } from '@/lib/theme/layout';

import { useContentStyle } from './use-content-style';

interface ScrollContentProps {
  maxWidth?: ContentWidth;
  ref?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** A screen's scrolling body of sections. A long list uses `FlashList` with `useContentStyle` instead. */
export function ScrollContent({ maxWidth, ref, children }: ScrollContentProps) {
  const contentStyle = useContentStyle(maxWidth);
  return (
    <ScrollView ref={ref} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
      <View className="gap-5">{children}</View>
    </ScrollView>
  );
}
