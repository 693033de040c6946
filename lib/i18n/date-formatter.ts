import { toBanglaDate } from '@/lib/domain/calendar/bangla-date';
import type { HijriDate } from '@/lib/domain/calendar/hijri-date';
import { localizeDigits } from '@/lib/domain/text/digits';
import type { Language } from '@/lib/domain/text/language';
import { type CivilDate, type DateParts, getDateParts, getWeekday } from '@/lib/domain/time/civil-date';

import { i18n } from './i18n';

type MonthNames = 'gregorian' | 'gregorianShort' | 'hijri' | 'bangla';

export function createDateFormatter(language: Language) {
  const t = i18n.getFixedT(language);
  const monthNames = t('format.months', { returnObjects: true });
  const weekdayNames = t('format.weekdays', { returnObjects: true });
  const shortWeekdayNames = t('format.shortWeekdays', { returnObjects: true });

  function getMonthName(names: MonthNames, month: number): string {
    return monthNames[names][month - 1];
  }

  /** `weekday` 0 is Sunday. */
  function getShortWeekdayName(weekday: number): string {
    return shortWeekdayNames[weekday];
  }

  function formatDayAndMonth(names: MonthNames, { month, day }: DateParts): string {
    return `${localizeDigits(day, language)} ${getMonthName(names, month)}`;
  }

  function formatDateParts(names: MonthNames, parts: DateParts): string {
    return `${formatDayAndMonth(names, parts)} ${localizeDigits(parts.year, language)}`;
  }

  /** `Friday, 15 January 2027`. */
  function formatDate(date: CivilDate): string {
    return `${weekdayNames[getWeekday(date)]}, ${formatDateParts('gregorian', getDateParts(date))}`;
  }

  /** `Fri, 15 Jan`. */
  function formatShortDate(date: CivilDate): string {
    return `${getShortWeekdayName(getWeekday(date))}, ${formatDayAndMonth('gregorianShort', getDateParts(date))}`;
  }

  function formatHijriDate(hijriDate: HijriDate | null): string {
    if (!hijriDate) return t('settings.hijriUnavailable');
    return t('format.hijriDate', { date: formatDateParts('hijri', hijriDate) });
  }

  /** West Bengal's calendar differs, so outside Bangladesh the date is named as Bangladesh's. */
  function labelBanglaDate(dateText: string, country: string): string {
    return t(country === 'BD' ? 'format.banglaDate' : 'format.banglaDateAbroad', { date: dateText });
  }

  function formatBanglaDate(date: CivilDate, country: string): string {
    return labelBanglaDate(formatDateParts('bangla', toBanglaDate(date)), country);
  }

  return {
    getMonthName,
    getShortWeekdayName,
    formatDayAndMonth,
    formatDate,
    formatShortDate,
    formatHijriDate,
    labelBanglaDate,
    formatBanglaDate,
  };
}
