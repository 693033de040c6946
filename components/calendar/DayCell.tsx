import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, type Tone } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toBanglaDate } from '@/lib/domain/calendar/bangla-date';
import { isEidMark, listDayMarks } from '@/lib/domain/calendar/day-marks';
import { type CivilDate, FRIDAY, getDateParts, getWeekday } from '@/lib/domain/time/civil-date';
import { useCalendarFormatter } from '@/lib/hooks/use-calendar-formatter';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable } from '@/lib/hooks/use-timetable';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { MARK_ICONS } from './mark-icons';
import { MoonPhase } from './MoonPhase';

interface DayCellProps {
  date: CivilDate;
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: CivilDate) => void;
}

function getDayTone({ date, isInMonth, isToday }: DayCellProps): Tone {
  if (isToday) return 'on-brand';
  if (!isInMonth) return 'muted';
  return getWeekday(date) === FRIDAY ? 'brand' : 'ink';
}

/** Its text has a fixed size, because seven cells must fit a row. The day's details repeat it at the user's size. */
export function DayCell(props: DayCellProps) {
  const { date, isInMonth, isToday, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const { formatNumber, formatDate, formatHijriDate, formatBanglaDate } = useFormatter();
  const { getMarkName } = useCalendarFormatter();
  const timetable = useTimetable();
  const hijriDate = timetable.getHijriDate(date);
  const marks = listDayMarks(timetable, date);
  const isMarked = isInMonth && marks.length > 0;
  const labels = [
    ...(isToday ? [t('common.today')] : []),
    formatDate(date),
    formatHijriDate(hijriDate),
    formatBanglaDate(date, timetable.place.country),
    ...marks.map(getMarkName),
  ];

  return (
    <Touchable
      role="button"
      aria-label={labels.join(', ')}
      onPress={() => onSelect(date)}
      className={mergeClasses(
        'flex-1 bg-card px-1 py-0.5',
        getWeekday(date) === FRIDAY && 'bg-brand-tint',
        isMarked && 'bg-accent-tint',
        !isInMonth && 'bg-page',
      )}
    >
      <View className="min-h-[18px] flex-row items-center justify-between">
        {hijriDate && (
          <>
            <Text
              isFixedSize
              testID="hijri-day"
              variant="caption"
              weight={isInMonth ? 'semibold' : 'regular'}
              tone={isInMonth ? 'brand' : 'muted'}
            >
              {formatNumber(hijriDate.day)}
            </Text>
            {isInMonth && <MoonPhase hijriDay={hijriDate.day} />}
          </>
        )}
      </View>
      <View
        className={mergeClasses(
          'min-h-[34px] min-w-[34px] items-center justify-center self-center rounded-full md:my-2',
          isToday ? 'bg-brand' : 'bg-transparent',
          isMarked && marks.some(isEidMark) && 'border-2 border-accent',
        )}
      >
        <Text
          isFixedSize
          variant={isInMonth ? 'title' : 'large'}
          weight={isInMonth ? 'bold' : 'regular'}
          tone={getDayTone(props)}
        >
          {formatNumber(getDateParts(date).day)}
        </Text>
      </View>
      <View className="flex-row items-center">
        {isMarked && <Icon name={MARK_ICONS[marks[0]]} size={12} tone="accent" />}
        <Text isFixedSize variant="caption" tone="muted" className="ml-auto">
          {formatNumber(toBanglaDate(date).day)}
        </Text>
      </View>
      {isMarked && <View className="absolute inset-x-0 bottom-0 h-0.5 bg-accent" />}
      {isSelected && <View className="pointer-events-none absolute inset-0 border-2 border-brand" />}
    </Touchable>
  );
}
