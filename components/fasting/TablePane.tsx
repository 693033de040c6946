import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewInstance, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { CivilMonth } from '@/lib/domain/calendar/civil-month';
import { listRamadanRows } from '@/lib/domain/fasting/fasting-table';
import { useTimetable } from '@/lib/hooks/use-timetable';

import { FastingDuasHeading } from './FastingDuas';
import { FastingTableHead, FastingTableRows } from './FastingTable';
import { TableControls } from './TableControls';
import { TableLayoutProvider } from './TableLayout';
import { useScrollToView } from './use-scroll-to-view';
import { useTableSelection } from './use-table-selection';
import { YearTable } from './YearTable';

/** The table's head, then the duas' heading, which replaces it at the end of the table. */
const STICKY_HEADER_INDICES = [1, 3];
const STICKY_HEADER_HEIGHT = 56;
const TODAY_ROW_TOP_OFFSET = 160;

interface TablePaneProps {
  contentStyle: ViewStyle;
  /** Shown above the table's controls. */
  header?: ReactElement;
  /** Shown below the table, with a shortcut above it. */
  duas?: ReactElement;
}

export function TablePane({ contentStyle, header, duas }: TablePaneProps) {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const { selection, updateSelection, selectToday } = useTableSelection();
  const { scrollRef, scrollToView } = useScrollToView();
  const todayRowRef = useRef<ViewInstance>(null);
  const expandedMonthRef = useRef<ViewInstance>(null);
  const duasRef = useRef<ViewInstance>(null);

  function showToday(): void {
    selectToday();
    scrollToView({ targetRef: todayRowRef, topOffset: TODAY_ROW_TOP_OFFSET, animated: true });
  }

  function showDuas(): void {
    scrollToView({ targetRef: duasRef, topOffset: STICKY_HEADER_HEIGHT, animated: true });
  }

  function toggleMonth(month: CivilMonth): void {
    const isExpanding = month !== selection.expandedMonth;
    updateSelection({ expandedMonth: isExpanding ? month : null });
    // Collapsing an earlier month would otherwise move this one out of the viewport.
    if (isExpanding) scrollToView({ targetRef: expandedMonthRef, topOffset: STICKY_HEADER_HEIGHT, animated: false });
  }

  return (
    <TableLayoutProvider>
      <ScrollView
        ref={scrollRef}

        stickyHeaderIndices={STICKY_HEADER_INDICES}
        contentContainerStyle={contentStyle}
      >
        <View className="gap-3 pb-3">
          {header}
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              icon="today-outline"
              label={t('fasting.showToday')}
              onPress={showToday}
              className="grow px-2"
            />
            {duas && (
              <Button
                variant="secondary"
                icon="heart-outline"
                label={t('fasting.duas')}
                onPress={showDuas}
                className="grow px-2"
              />
            )}
          </View>
          <TableControls selection={selection} onChange={updateSelection} />
        </View>
        <FastingTableHead />
        <View className="mb-3 overflow-hidden rounded-b-xl border-x border-b border-line bg-card">
          {selection.mode === 'ramadan' ? (
            <FastingTableRows
              label={t('fasting.ramadanYear', { year: selection.hijriYear })}
              rows={listRamadanRows(timetable, selection.hijriYear)}
              todayRowRef={todayRowRef}
            />
          ) : (
            <YearTable
              year={selection.gregorianYear}
              expandedMonth={selection.expandedMonth}
              onToggleMonth={toggleMonth}
              expandedMonthRef={expandedMonthRef}
              todayRowRef={todayRowRef}
            />
          )}
        </View>
        {duas && <FastingDuasHeading />}
        {duas && (
          <View ref={duasRef} collapsable={false}>
            {duas}
          </View>
        )}
      </ScrollView>
    </TableLayoutProvider>
  );
}
