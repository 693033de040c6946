import { listRamadanRows } from '@/lib/domain/fasting/fasting-table';
import { getForbiddenFast } from '@/lib/domain/fasting/forbidden-fasts';
import { getRamadan, getRamadanDay } from '@/lib/domain/fasting/ramadan';
import type { DayTimes } from '@/lib/domain/prayer/day-times';
import type { Timetable } from '@/lib/domain/prayer/timetable';
import { type CivilDate, getDateParts } from '@/lib/domain/time/civil-date';

import { createCalendarFormatter } from './calendar-formatter';
import type { Formatter } from './formatter';
import { i18n } from './i18n';

function joinLines(lines: (string | null)[]): string {
  return lines.filter((line) => line !== null).join('\n');
}

export function createFastingFormatter(formatter: Formatter, timetable: Timetable) {
  const { language, formatNumber, formatClock, formatTime, formatDayTime, getEventName } = formatter;
  const { describeForbiddenFast } = createCalendarFormatter(formatter);
  const { place, settings } = timetable;
  const t = i18n.getFixedT(language);

  function describePrecaution(): string {
    if (settings.precaution === 'district') return t('fasting.basis.districtEdges');
    if (settings.precaution === 0) return t('fasting.basis.noPrecaution');
    return t('fasting.basis.precaution', { minutes: settings.precaution });
  }

  function describeComputation(): string {
    const method = t(`settings.method.${settings.method}`);
    return `${t('fasting.basis.computed', { method })} ${describePrecaution()}`;
  }

  function describeRamadanBasis(hijriYear: number): string {
    const ramadan = getRamadan(timetable, hijriYear);
    if (ramadan?.isOfficial) {
      const hasComputedDay = ramadan.days.some((day) => day.isProvisional);
      return t(hasComputedDay ? 'fasting.basis.officialExceptLastDay' : 'fasting.basis.official');
    }
    const isSheetExpected = place.district !== null && settings.useOfficialCalendar;
    return joinLines([isSheetExpected ? t('fasting.basis.noSheet', { year: hijriYear }) : null, describeComputation()]);
  }

  function describeYearBasis(year: number): string {
    const hasOfficialRows = timetable.officialRows.some(({ date }) => getDateParts(date).year === year);
    return joinLines([describeComputation(), hasOfficialRows ? t('fasting.basis.officialRamadan') : null]);
  }

  /** Null if sehri end and iftar are both exact. */
  function describeApproximation({ cautiousSehriEnd, approximate }: DayTimes): string | null {
    if (cautiousSehriEnd !== null) return t('fasting.cautiousSehri', { time: formatTime(cautiousSehriEnd) });
    return approximate.includes('sehriEnd') || approximate.includes('iftar') ? t('common.approximate') : null;
  }

  /** `Fast 7` in Ramadan, otherwise `6 Sha'ban`. Null on a provisional 30th day and outside the Hijri table. */
  function formatFastingDay(date: CivilDate): string | null {
    const ramadanDay = getRamadanDay(timetable, date);
    if (ramadanDay) return ramadanDay.isProvisional ? null : t('home.ramadanDay', { day: ramadanDay.dayNumber });
    const hijriDate = timetable.getHijriDate(date);
    return hijriDate && formatter.formatDayAndMonth('hijri', hijriDate);
  }

  function formatShareTitle(): string {
    return `${t('times.sehriAndIftar')}: ${place.name[language]} (${place.region[language]})`;
  }

  function formatDayShareText(date: CivilDate): string {
    const day = timetable.getDay(date);
    const forbiddenFast = getForbiddenFast(timetable, date);
    return joinLines([
      formatShareTitle(),
      formatter.formatDate(date),
      formatFastingDay(date),
      forbiddenFast && describeForbiddenFast(forbiddenFast),
      '',
      `${getEventName('sehri')}: ${formatDayTime(day, 'sehri')}`,
      `${getEventName('iftar')}: ${formatDayTime(day, 'iftar')}`,
      describeApproximation(day),
      '',
      day.isOfficial ? t('fasting.basis.official') : describeComputation(),
    ]);
  }

  function formatRamadanShareText(hijriYear: number): string {
    const rowLines = listRamadanRows(timetable, hijriYear).flatMap(({ dayNumber, day, forbiddenFast }) => {
      const dateText = `${formatNumber(dayNumber)}. ${formatter.formatShortDate(day.date)}`;
      return [
        [dateText, formatClock(day.shown.sehriEnd), formatClock(day.shown.iftar)].join(' | '),
        describeApproximation(day),
        forbiddenFast && describeForbiddenFast(forbiddenFast),
      ];
    });
    return joinLines([
      formatShareTitle(),
      `${t('fasting.ramadanYear', { year: hijriYear })} · ${t('common.subjectToSighting')}`,
      '',
      [t('fasting.columns.date'), t('fasting.columns.sehri'), t('fasting.columns.iftar')].join(' | '),
      ...rowLines,
      '',
      describeRamadanBasis(hijriYear),
    ]);
  }

  return {
    describeRamadanBasis,
    describeYearBasis,
    describeApproximation,
    formatFastingDay,
    formatDayShareText,
    formatRamadanShareText,
  };
}
