import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import type { CivilMonth } from '@/lib/domain/calendar/civil-month';
import { isNightMark, listMarkedRanges, type MarkedRange } from '@/lib/domain/calendar/day-marks';
import type { CivilDate } from '@/lib/domain/time/civil-date';
import { useCalendarFormatter } from '@/lib/hooks/use-calendar-formatter';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTimetable } from '@/lib/hooks/use-timetable';

import { MARK_ICONS } from './mark-icons';

export function MarkedDayList({ month, onSelectDate }: { month: CivilMonth; onSelectDate: (date: CivilDate) => void }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const { getMarkName } = useCalendarFormatter();
  const ranges = listMarkedRanges(useTimetable(), month);
  if (ranges.length === 0) return null;

  function formatRange({ mark, firstDate, lastDate }: MarkedRange): string {
    const firstDateText = formatShortDate(firstDate);
    if (isNightMark(mark)) return t('calendar.fromEvening', { date: firstDateText });
    return firstDate === lastDate ? firstDateText : `${firstDateText} – ${formatShortDate(lastDate)}`;
  }

  return (
    <Section
      testID="marked-days"
      title={t('calendar.markedDays')}
      action={<Pill label={t('common.subjectToSighting')} />}
    >
      <ListGroup>
        {ranges.map((range) => (
          <ListRow
            key={`${range.mark}-${range.firstDate}`}
            icon={MARK_ICONS[range.mark]}
            title={getMarkName(range.mark)}
            value={formatRange(range)}
            description={t(`calendar.descriptions.${range.mark}`)}
            onPress={() => onSelectDate(range.firstDate)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
