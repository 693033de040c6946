import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewInstance, View } from 'react-native';

import { PlaceChip } from '@/components/pickers/PlaceChip';
import { StackScreen } from '@/components/shell/Screen';
import { ScrollContent } from '@/components/shell/ScrollContent';
import { Pane, SplitPanes } from '@/components/shell/SplitPanes';
import { HijriRangeNotice } from '@/components/times/HijriRangeNotice';
import { Sheet } from '@/components/ui/Sheet';
import { type CivilMonth, getCivilMonth, getFirstDate } from '@/lib/domain/calendar/civil-month';
import type { CivilDate } from '@/lib/domain/time/civil-date';
import { useToday } from '@/lib/hooks/use-timetable';
import { useWindowClass } from '@/lib/hooks/use-window-class';

import { DateBar } from './DateBar';
import { DayDetails } from './DayDetails';
import { MarkedDayList } from './MarkedDayList';
import { MonthGrid } from './MonthGrid';

export function CalendarScreen() {
  const { t } = useTranslation();
  const { isSplitPane } = useWindowClass();
  const today = useToday();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [selectedMonth, setSelectedMonth] = useState<CivilMonth | null>(null);
  const [selectedDate, setSelectedDate] = useState<CivilDate | null>(null);

  const currentMonth = getCivilMonth(today);
  const month = selectedMonth ?? currentMonth;
  const sidePaneDate = selectedDate ?? (month === currentMonth ? today : getFirstDate(month));

  function showMonth(newMonth: CivilMonth): void {
    setSelectedMonth(newMonth);
    setSelectedDate(null);
  }

  function showMarkedDay(date: CivilDate): void {
    setSelectedDate(date);
    // The list is below the grid, so the top of the side pane may be out of the viewport.
    if (isSplitPane) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <StackScreen title={t('navigation.calendar')} actions={<PlaceChip />}>
      <ScrollContent ref={scrollRef} maxWidth="wide">
        <SplitPanes>
          <Pane flex={3}>
            <HijriRangeNotice />
            <View className="gap-3">
              <DateBar month={month} onChange={showMonth} />
              <MonthGrid
                month={month}
                selectedDate={isSplitPane ? sidePaneDate : selectedDate}
                onSelectDate={setSelectedDate}
              />
            </View>
            <MarkedDayList month={month} onSelectDate={showMarkedDay} />
          </Pane>
          {isSplitPane && (
            <Pane flex={2}>
              <DayDetails date={sidePaneDate} />
            </Pane>
          )}
        </SplitPanes>
      </ScrollContent>
      {!isSplitPane && selectedDate !== null && (
        <Sheet title={t('calendar.dayTimes')} onClose={() => setSelectedDate(null)}>
          <DayDetails date={selectedDate} />
        </Sheet>
      )}
    </StackScreen>
  );
}
