import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type CivilMonth, listMonthDates, listYearMonths } from '@/lib/domain/calendar/civil-month';
import { listMonthRows } from '@/lib/domain/fasting/fasting-table';
import { countForbiddenFasts } from '@/lib/domain/fasting/forbidden-fasts';
import { useCalendarFormatter } from '@/lib/hooks/use-calendar-formatter';
import { useTimetable } from '@/lib/hooks/use-timetable';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { FastingTableRows } from './FastingTable';

function MonthHeader({ month, isExpanded, onPress }: { month: CivilMonth; isExpanded: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMonth, formatMonthSpan } = useCalendarFormatter();
  const timetable = useTimetable();
  const dates = listMonthDates(month);
  const hijriDates = dates.map(timetable.getHijriDate).filter((hijriDate) => hijriDate !== null);
  const forbiddenCount = countForbiddenFasts(timetable, dates);
  return (
    <Touchable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      className={mergeClasses('flex-row items-center gap-2 px-4 py-2', isExpanded ? 'bg-brand-tint' : 'bg-card')}
    >
      <View className="flex-1 items-start">
        <Text variant="large" weight="semibold">
          {formatMonth(month)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatMonthSpan('hijri', hijriDates)}
        </Text>
        {forbiddenCount > 0 && (
          <Pill tone="danger" label={t('fasting.forbiddenCount', { count: forbiddenCount })} className="my-1" />
        )}
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
    </Touchable>
  );
}

function MonthRows({ month, todayRowRef }: { month: CivilMonth; todayRowRef: Ref<ViewInstance> }) {
  const { t } = useTranslation();
  const { formatMonth, formatDateRange } = useCalendarFormatter();
  const rows = listMonthRows(useTimetable(), month);
  const officialDates = rows.filter(({ day }) => day.isOfficial).map(({ day }) => day.date);
  return (
    <>
      {officialDates.length > 0 && (
        <Text variant="caption" weight="semibold" tone="brand" className="border-b border-line px-4 py-2">
          {t('times.official')}: {formatDateRange(Math.min(...officialDates), Math.max(...officialDates))}
        </Text>
      )}
      <FastingTableRows label={formatMonth(month)} rows={rows} todayRowRef={todayRowRef} />
    </>
  );
}

interface YearTableProps {
  year: number;
  expandedMonth: CivilMonth | null;
  onToggleMonth: (month: CivilMonth) => void;
  expandedMonthRef: Ref<ViewInstance>;
  todayRowRef: Ref<ViewInstance>;
}

/** Twelve collapsible months. Only the expanded month's times are computed and rendered. */
export function YearTable({ year, expandedMonth, onToggleMonth, expandedMonthRef, todayRowRef }: YearTableProps) {
  return listYearMonths(year).map((month, index) => {
    const isExpanded = month === expandedMonth;
    return (
      <View
        key={month}
        ref={isExpanded ? expandedMonthRef : undefined}
        className={mergeClasses('border-line', index > 0 && 'border-t')}
      >
        <MonthHeader month={month} isExpanded={isExpanded} onPress={() => onToggleMonth(month)} />
        {isExpanded && <MonthRows month={month} todayRowRef={todayRowRef} />}
      </View>
    );
  });
}
