import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Section } from '@/components/ui/Section';
import { Table, type TableColumn, TableHead, TableRow } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { hasDuhaWindow, usesFallbackLatitude } from '@/lib/domain/duha/morning';
import { createRange } from '@/lib/domain/math';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import type { CivilDate } from '@/lib/domain/time/civil-date';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

const DAY_COUNT = 30;
const COLUMN_FIELDS = ['ishraqStart', 'chashtStart', 'zawalStart'] as const;
/** At a font scale of 1. Larger text scrolls the table sideways instead of breaking a time across lines. */
const MIN_TABLE_WIDTH = 208;

export function DuhaTable({ firstDate }: { firstDate: CivilDate }) {
  const { t } = useTranslation();
  const { getEventName, formatClock, formatShortDate } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const timetable = useTimetable();
  const today = useToday();
  const days = createRange(firstDate, DAY_COUNT).map((date) => timetable.getDay(date));
  const title = t('duha.table.title', { dayCount: DAY_COUNT });
  const columns: TableColumn[] = [
    { title: t('duha.table.date'), flex: 1.8, isLeftAligned: true },
    { title: getEventName('ishraq') },
    { title: getEventName('chasht') },
    { title: t('duha.times.end') },
  ];

  function formatCells(day: DayTimes): string[] {
    const date = day.date === today ? t('common.today') : formatShortDate(day.date);
    const times = COLUMN_FIELDS.map((field) =>
      hasDuhaWindow(day) ? formatClock(day.shown[field]) : t('duha.table.noTime'),
    );
    return [usesFallbackLatitude(day) ? t('duha.table.approximateDate', { date }) : date, ...times];
  }

  return (
    <Section title={title}>
      {days.some(usesFallbackLatitude) && <Text tone="muted">{t('duha.table.approximateNote')}</Text>}
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <Table aria-label={title} className="w-[13rem] grow" style={{ minWidth: MIN_TABLE_WIDTH * fontScale }}>
          <TableHead columns={columns} />
          {days.map((day, index) => (
            <TableRow
              key={day.date}
              columns={columns}
              cells={formatCells(day)}
              rowIndex={index}
              isHighlighted={day.date === today}
            />
          ))}
        </Table>
      </ScrollView>
    </Section>
  );
}
