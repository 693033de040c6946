import { ALARM_TIME_FIELDS } from '@/lib/domain/alarms/occurrence';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import type { Period } from '@/lib/domain/prayer/timeline';
import { localizeDigits, padToTwoDigits } from '@/lib/domain/text/digits';
import type { Language } from '@/lib/domain/text/language';
import { type Instant, MINUTE_MS, SECOND_MS } from '@/lib/domain/time/instant';
import { getMinuteOfDay, getUtcOffsetMinutes } from '@/lib/domain/time/time-zone';

import { END_EVENTS, type EventKind, getDayPart } from './day-part';
import { i18n } from './i18n';

const EVENT_TIME_FIELDS = { ...ALARM_TIME_FIELDS, sunrise: 'sunrise', sunset: 'sunset' } as const;

export function createTimeFormatter(language: Language, tz: string) {
  const t = i18n.getFixedT(language);

  function formatClockDigits(minuteOfDay: number): string {
    const hour = Math.floor(minuteOfDay / 60) % 12 || 12;
    return localizeDigits(`${hour}:${padToTwoDigits(minuteOfDay % 60)}`, language);
  }

  function formatMinuteOfDay(minuteOfDay: number, event?: EventKind): string {
    return t('format.time', {
      clock: formatClockDigits(minuteOfDay),
      dayPart: t(`format.dayParts.${getDayPart(minuteOfDay, event)}`),
      meridiem: minuteOfDay < 12 * 60 ? 'AM' : 'PM',
    });
  }

  /** `ভোর ৫:২৪` or `5:24 AM`. Pass `event` wherever the time is a named one. */
  function formatTime(instant: Instant, event?: EventKind): string {
    return formatMinuteOfDay(getMinuteOfDay(instant, tz), event);
  }

  /** `৫:২৪`, for table cells whose heading names the event. */
  function formatClock(instant: Instant): string {
    return formatClockDigits(getMinuteOfDay(instant, tz));
  }

  function formatPeriodEnd({ kind, printedEnd }: Period): string {
    return formatTime(printedEnd, END_EVENTS[kind]);
  }

  function formatPeriod(period: Period): string {
    const range = `${formatTime(period.start, period.kind)} – ${formatPeriodEnd(period)}`;
    return markApproximate(range, period.isApproximate || period.isEndApproximate);
  }

  /** The shown time of `event` on `day`, marked if it is approximate. */
  function formatDayTime(day: DayTimes, event: keyof typeof EVENT_TIME_FIELDS): string {
    const field = EVENT_TIME_FIELDS[event];
    return markApproximate(formatTime(day.shown[field], event), day.approximate.includes(field));
  }

  function markApproximate(time: string, isApproximate: boolean): string {
    return isApproximate ? t('times.approximateTime', { time }) : time;
  }

  function formatCountdown(durationMs: number): string {
    const seconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
    const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
    return localizeDigits(parts.map(padToTwoDigits).join(':'), language);
  }

  /** `২ ঘণ্টা ৫ মিনিট` or `2 h 5 min`. */
  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('format.minutes', { minutes });
    if (minutes === 0) return t('format.hours', { hours });
    return `${t('format.hours', { hours })} ${t('format.minutes', { minutes })}`;
  }

  /** `UTC+6` or `UTC+5:30`. */
  function formatUtcOffset(instant: Instant): string {
    const offset = getUtcOffsetMinutes(instant, tz);
    const hours = Math.floor(Math.abs(offset) / 60);
    const minutes = Math.abs(offset) % 60;
    const magnitude = minutes === 0 ? hours : `${hours}:${padToTwoDigits(minutes)}`;
    return localizeDigits(`UTC${offset < 0 ? '-' : '+'}${magnitude}`, language);
  }

  return {
    formatMinuteOfDay,
    formatTime,
    formatClock,
    formatPeriodEnd,
    formatPeriod,
    formatDayTime,
    markApproximate,
    formatCountdown,
    formatDuration,
    formatUtcOffset,
  };
}
