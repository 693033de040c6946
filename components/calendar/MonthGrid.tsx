import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { type CivilMonth, getCivilMonth, listMonthWeeks } from '@/lib/domain/calendar/civil-month';
import { ALL_WEEKDAYS, type CivilDate, FRIDAY } from '@/lib/domain/time/civil-date';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useToday } from '@/lib/hooks/use-timetable';
import { useWindowClass } from '@/lib/hooks/use-window-class';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { DayCell } from './DayCell';

function WeekdayRow() {
  const { getShortWeekdayName } = useFormatter();
  return (
    <View aria-hidden className="flex-row gap-px">
      {ALL_WEEKDAYS.map((weekday) => (
        <View
          key={weekday}
          className={mergeClasses('flex-1 items-center py-1.5', weekday === FRIDAY ? 'bg-brand' : 'bg-inset')}
        >
          <Text isFixedSize variant="caption" weight="bold" tone={weekday === FRIDAY ? 'on-brand' : 'muted'}>
            {getShortWeekdayName(weekday)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface MonthGridProps {
  month: CivilMonth;
  selectedDate: CivilDate | null;
  onSelectDate: (date: CivilDate) => void;
}

export function MonthGrid({ month, selectedDate, onSelectDate }: MonthGridProps) {
  const { t } = useTranslation();
  const { isTablet } = useWindowClass();
  const today = useToday();
  return (
    <View className="gap-2">
      {/* On a phone the grid extends over the gutters, which keeps each cell 44 wide on a 320-wide screen. */}
      <View
        testID="month-grid"
        className={mergeClasses(
          'gap-px border-line bg-line',
          isTablet ? 'overflow-hidden rounded-xl border' : '-mx-4 border-y',
        )}
      >
        <WeekdayRow />
        {listMonthWeeks(month).map((week) => (
          <View key={week[0]} className="flex-row gap-px">
            {week.map((date) => (
              <DayCell
                key={date}
                date={date}
                isInMonth={getCivilMonth(date) === month}
                isToday={date === today}
                isSelected={date === selectedDate}
                onSelect={onSelectDate}
              />
            ))}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <Text variant="caption" weight="semibold" tone="brand">
          {t('calendar.legend.hijri')}
        </Text>
        <Text variant="caption" weight="bold">
          {t('calendar.legend.gregorian')}
        </Text>
        <Text variant="caption" tone="muted">
          {t('calendar.legend.bangla')}
        </Text>
      </View>
    </View>
  );
}
