import { type CivilMonth, getMonthParts } from '@/lib/domain/calendar/civil-month';
import type { DayMark } from '@/lib/domain/calendar/day-marks';
import type { ForbiddenFast } from '@/lib/domain/fasting/forbidden-fasts';
import { type CivilDate, type DateParts, getDateParts } from '@/lib/domain/time/civil-date';

import type { Formatter } from './formatter';
import { i18n } from './i18n';

export function createCalendarFormatter({ language, formatNumber, formatDayAndMonth, getMonthName }: Formatter) {
  const t = i18n.getFixedT(language);

  function getMarkName(mark: DayMark): string {
    return mark === 'eidOrThirtiethFast' ? t('common.eidOrThirtiethFast') : t(`calendar.marks.${mark}`);
  }

  function describeForbiddenFast({ mark, isConditional }: ForbiddenFast): string {
    return t(isConditional ? 'fasting.forbiddenIfEid' : 'fasting.forbidden', { name: getMarkName(mark) });
  }

  /** `February 2027`. */
  function formatMonth(civilMonth: CivilMonth): string {
    const { year, month } = getMonthParts(civilMonth);
    return `${getMonthName('gregorian', month)} ${formatNumber(year)}`;
  }

  /** Every month that `dates` touch: `Sha'ban – Ramadan 1448`, or `Chaitra 1433 – Boishakh 1434`. */
  function formatMonthSpan(calendar: 'hijri' | 'bangla', dates: DateParts[]): string {
    const monthStarts = dates.filter(({ day }, index) => index === 0 || day === 1);
    const labels = monthStarts.map(({ year, month }, index) => {
      const name = getMonthName(calendar, month);
      return monthStarts[index + 1]?.year === year ? name : `${name} ${formatNumber(year)}`;
    });
    return labels.join(' – ');
  }

  /** `9 Feb`. */
  function formatGregorianDay(date: CivilDate): string {
    return formatDayAndMonth('gregorianShort', getDateParts(date));
  }

  /** `9 Feb – 10 Mar 2027`, or `26 Dec 2030 – 24 Jan 2031`. */
  function formatDateRange(firstDate: CivilDate, lastDate: CivilDate): string {
    const formatWithYear = (date: CivilDate) => `${formatGregorianDay(date)} ${formatNumber(getDateParts(date).year)}`;
    const isSameYear = getDateParts(firstDate).year === getDateParts(lastDate).year;
    return `${isSameYear ? formatGregorianDay(firstDate) : formatWithYear(firstDate)} – ${formatWithYear(lastDate)}`;
  }

  return { getMarkName, describeForbiddenFast, formatMonth, formatMonthSpan, formatGregorianDay, formatDateRange };
}
