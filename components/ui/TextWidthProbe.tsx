import { type LayoutChangeEvent, View } from 'react-native';

import { Text } from './Text';

/** Reports its parent's width in line heights of body text, which follows both the window and the font scale. */
export function TextWidthProbe({ onMeasure }: { onMeasure: (widthInLineHeights: number) => void }) {
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) onMeasure(layout.width / layout.height);
  }

  return (
    <View aria-hidden className="pointer-events-none absolute w-full" onLayout={handleLayout}>
      <Text>&nbsp;</Text>
    </View>
  );
}
