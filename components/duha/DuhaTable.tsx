import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { Table, type TableColumn, TableHead, TableRow } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { TextWidthProbe } from '@/components/ui/TextWidthProbe';
import { hasDuhaWindow, usesFallbackLatitude } from '@/lib/domain/duha/morning';
import { createRange } from '@/lib/domain/math';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import type { CivilDate } from '@/lib/domain/time/civil-date';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

const DAY_COUNT = 30;
/** The width that four columns need, as a multiple of the body text's line height. */
const MIN_WIDTH_IN_LINE_HEIGHTS = 12;
const TIME_COLUMNS = [
  { event: 'ishraq', field: 'ishraqStart', titleKey: 'times.names.ishraq' },
  { event: 'chasht', field: 'chashtStart', titleKey: 'times.names.chasht' },
  { event: 'duhaEnd', field: 'zawalStart', titleKey: 'duha.times.end' },
] as const;

interface DayRowProps {
  day: DayTimes;
  rowIndex: number;
  columns: TableColumn[];
  isToday: boolean;
  /** Puts the date on a line of its own, above the times. */
  isStacked: boolean;
}

function DayRow({ day, rowIndex, columns, isToday, isStacked }: DayRowProps) {
  const { t } = useTranslation();
  const { getEventName, formatClock, formatDayTime, formatShortDate } = useFormatter();
  const date = isToday ? t('common.today') : formatShortDate(day.date);
  const dateCell = usesFallbackLatitude(day) ? t('duha.table.approximateDate', { date }) : date;
  const timeCells = TIME_COLUMNS.map(({ field }) =>
    hasDuhaWindow(day) ? formatClock(day.shown[field]) : t('duha.table.noTime'),
  );
  // Screen readers on phones do not announce column headers, so the row's label names each value.
  const timesLabel = hasDuhaWindow(day)
    ? TIME_COLUMNS.map(({ event }) => `${getEventName(event)} ${formatDayTime(day, event)}`).join(', ')
    : t('duha.hints.noWindow');

  return (
    <TableRow
      accessible
      aria-label={`${date}: ${timesLabel}`}
      columns={columns}
      header={isStacked && <Text tone="muted">{dateCell}</Text>}
      cells={isStacked ? timeCells : [dateCell, ...timeCells]}
      rowIndex={rowIndex}
      isHighlighted={isToday}
    />
  );
}

export function DuhaTable({ firstDate }: { firstDate: CivilDate }) {
  const { t } = useTranslation();
  const timetable = useTimetable();
  const today = useToday();
  const [isStacked, setIsStacked] = useState(false);
  const days = createRange(firstDate, DAY_COUNT).map((date) => timetable.getDay(date));
  const title = t('duha.table.title', { dayCount: DAY_COUNT });
  const dateColumn = { title: t('duha.table.date'), flex: 1.8, isLeftAligned: true };
  const timeColumns = TIME_COLUMNS.map(({ titleKey }) => ({ title: t(titleKey) }));
  const columns = isStacked ? timeColumns : [dateColumn, ...timeColumns];

  return (
    <Section title={title}>
      <TextWidthProbe onMeasure={(width) => setIsStacked(width < MIN_WIDTH_IN_LINE_HEIGHTS)} />
      {days.some(usesFallbackLatitude) && <Text tone="muted">{t('duha.table.approximateNote')}</Text>}
      <Table aria-label={title}>
        <TableHead columns={columns} />
        {days.map((day, index) => (
          <DayRow
            key={day.date}
            day={day}
            rowIndex={index}
            columns={columns}
            isToday={day.date === today}
            isStacked={isStacked}
          />
        ))}
      </Table>
    </Section>
  );
}
