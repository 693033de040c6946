import { localizeDigits } from '@/lib/domain/text/digits';
import type { Language } from '@/lib/domain/text/language';
import { type CivilDate, FRIDAY, getWeekday } from '@/lib/domain/time/civil-date';
import type { Instant } from '@/lib/domain/time/instant';
import { getCivilDate } from '@/lib/domain/time/time-zone';

import { createDateFormatter } from './date-formatter';
import type { EventKind } from './day-part';
import { i18n } from './i18n';
import { createTimeFormatter } from './time-formatter';

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(language: Language, tz: string) {
  const t = i18n.getFixedT(language);
  const dateFormatter = createDateFormatter(language);
  const timeFormatter = createTimeFormatter(language, tz);

  function formatNumber(value: number | string): string {
    return localizeDigits(value, language);
  }

  function formatSignedNumber(value: number): string {
    return formatNumber(value > 0 ? `+${value}` : value);
  }

  /** With a `date`, Friday's Dhuhr also names Jumu'ah. */
  function getEventName(event: EventKind, date?: CivilDate): string {
    const isJumuah = event === 'dhuhr' && date !== undefined && getWeekday(date) === FRIDAY;
    return t(`times.names.${isJumuah ? 'jumuah' : event}`);
  }

  function formatRelativeDate(date: CivilDate, today: CivilDate): string {
    if (date === today) return t('common.today');
    return date === today + 1 ? t('common.tomorrow') : dateFormatter.formatShortDate(date);
  }

  /** `Tomorrow, 5:14 AM`. */
  function formatRelativeTime(instant: Instant, today: CivilDate, event?: EventKind): string {
    return `${formatRelativeDate(getCivilDate(instant, tz), today)}, ${timeFormatter.formatTime(instant, event)}`;
  }

  return {
    ...dateFormatter,
    ...timeFormatter,
    language,
    formatNumber,
    formatSignedNumber,
    getEventName,
    formatRelativeDate,
    formatRelativeTime,
  };
}
