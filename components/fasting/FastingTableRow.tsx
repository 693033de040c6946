import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewInstance } from 'react-native';

import { TableRow } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import type { FastingRow } from '@/lib/domain/fasting/fasting-table';
import { FRIDAY, getWeekday } from '@/lib/domain/time/civil-date';
import { useCalendarFormatter } from '@/lib/hooks/use-calendar-formatter';
import { useFastingFormatter } from '@/lib/hooks/use-fasting-formatter';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { mergeClasses } from '@/lib/theme/merge-classes';

import type { TableLayout } from './TableLayout';

const TIME_FIELDS = ['sehriEnd', 'iftar'] as const;

interface FastingTableRowProps {
  row: FastingRow;
  rowIndex: number;
  layout: TableLayout;
  isToday: boolean;
  ref?: Ref<ViewInstance>;
}

export function FastingTableRow({ row, rowIndex, layout, isToday, ref }: FastingTableRowProps) {
  const { t } = useTranslation();
  const { formatNumber, formatClock, formatDate, formatDayTime, formatDayAndMonth, getShortWeekdayName } =
    useFormatter();
  const { formatGregorianDay, describeForbiddenFast } = useCalendarFormatter();
  const { describeApproximation } = useFastingFormatter();
  const { dayNumber, hijriDate, day, forbiddenFast } = row;
  const isForbidden = forbiddenFast !== null && !forbiddenFast.isConditional;
  const weekday = getWeekday(day.date);
  const hijriText = hijriDate ? formatDayAndMonth('hijri', hijriDate) : '–';
  const note = [forbiddenFast && describeForbiddenFast(forbiddenFast), describeApproximation(day)]
    .filter(Boolean)
    .join('\n');
  // Screen readers on phones do not announce column headers, so the row's label names each value.
  const valuesLabel = t('fasting.rowLabel', {
    dayNumber,
    hijriDate: hijriText,
    date: formatDate(day.date),
    sehriEnd: formatDayTime(day, 'sehri'),
    iftar: formatDayTime(day, 'iftar'),
  });

  const hijriCell = (
    <Text variant="caption" tone="muted">
      {layout.isStacked ? t('fasting.dayAndHijriDate', { dayNumber, hijriDate: hijriText }) : hijriText}
    </Text>
  );
  const isWeekdayEmphasized = isToday || weekday === FRIDAY;
  const dateCell = (
    <>
      <Text weight="semibold">{formatGregorianDay(day.date)}</Text>
      <Text
        variant="caption"
        weight={isWeekdayEmphasized ? 'bold' : 'regular'}
        tone={isWeekdayEmphasized ? 'brand' : 'muted'}
      >
        {isToday && `${t('common.today')}, `}
        {getShortWeekdayName(weekday)}
      </Text>
    </>
  );
  const timeCells = TIME_FIELDS.map((field) => (
    <Text key={field} variant="large" weight={isToday ? 'bold' : 'semibold'} tone={isForbidden ? 'muted' : 'ink'}>
      {formatClock(day.shown[field])}
    </Text>
  ));
  const stackedDates = (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-3">{dateCell}</View>
      {hijriCell}
    </>
  );

  return (
    <TableRow
      accessible
      ref={ref}
      testID={isToday ? 'today-row' : undefined}
      aria-label={[isToday && t('common.today'), valuesLabel, note].filter(Boolean).join(', ')}
      columns={layout.columns}
      rowIndex={rowIndex}
      isHighlighted={isToday}
      header={layout.isStacked && stackedDates}
      cells={layout.isStacked ? timeCells : [formatNumber(dayNumber), hijriCell, dateCell, ...timeCells]}
      footer={
        note !== '' && (
          <Text variant="caption" weight="semibold" tone={isForbidden ? 'danger' : 'accent'} className="text-center">
            {note}
          </Text>
        )
      }
      className={mergeClasses(
        'gap-y-0 py-1.5',
        forbiddenFast?.isConditional && 'border-t border-accent bg-accent-tint',
        isForbidden && 'border-t border-danger-line bg-danger-tint',
        isToday && 'border-y-2 border-brand',
      )}
    />
  );
}
