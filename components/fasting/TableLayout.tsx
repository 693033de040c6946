import { createContext, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';

/** The width that five columns and the page gutters need, as a multiple of the body text's line height. */
const MIN_WIDTH_IN_LINE_HEIGHTS = 14.8;

const IsStackedContext = createContext(false);

/** Measures a blank full-width line of text, so that the layout follows both the pane's width and the font scale. */
export function TableLayoutProvider({ children }: { children: ReactNode }) {
  const [isStacked, setIsStacked] = useState(false);

  function updateLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setIsStacked(layout.width < layout.height * MIN_WIDTH_IN_LINE_HEIGHTS);
  }

  return (
    <View className="flex-1">
      <View aria-hidden className="pointer-events-none absolute w-full" onLayout={updateLayout}>
        <Text>&nbsp;</Text>
      </View>
      <IsStackedContext value={isStacked}>{children}</IsStackedContext>
    </View>
  );
}

export interface TableLayout {
  /** A stacked row has its dates on lines of their own, and only the two times as columns. */
  isStacked: boolean;
  columns: TableColumn[];
}

export function useTableLayout(): TableLayout {
  const { t } = useTranslation();
  const isStacked = use(IsStackedContext);
  const dateColumns = [
    { title: t('fasting.columns.day'), flex: 0.7, isLeftAligned: true },
    { title: t('fasting.columns.hijri'), flex: 1.4, isLeftAligned: true },
    { title: t('fasting.columns.date'), flex: 1.3, isLeftAligned: true },
  ];
  const timeColumns = [{ title: t('fasting.columns.sehri') }, { title: t('fasting.columns.iftar') }];
  return { isStacked, columns: isStacked ? timeColumns : [...dateColumns, ...timeColumns] };
}
