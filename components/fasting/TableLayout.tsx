import { createContext, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TableColumn } from '@/components/ui/Table';
import { TextWidthProbe } from '@/components/ui/TextWidthProbe';

/** The width that five columns and the page gutters need, as a multiple of the body text's line height. */
const MIN_WIDTH_IN_LINE_HEIGHTS = 14.8;

const IsStackedContext = createContext(false);

export function TableLayoutProvider({ children }: { children: ReactNode }) {
  const [isStacked, setIsStacked] = useState(false);

  return (
    <View className="flex-1">
      <TextWidthProbe onMeasure={(width) => setIsStacked(width < MIN_WIDTH_IN_LINE_HEIGHTS)} />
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
