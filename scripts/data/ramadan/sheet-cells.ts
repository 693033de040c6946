import { createRange } from '@/lib/domain/math';
import { foldText } from '@/lib/domain/search/fold';
import { toLatinDigits } from '@/lib/domain/text/digits';
import { type CivilDate, createCivilDate, parseIsoDate } from '@/lib/domain/time/civil-date';

const NOON_MINUTE = 720;
const SPREADSHEET_EPOCH = createCivilDate(1899, 12, 30);
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.ঃ]([0-5]\d)(?::00)?\s*(?:([ap])\.?m\.?)?$/i;

const MONTHS_BY_NAME = new Map(
  ['en', 'bn'].flatMap((locale) =>
    (['long', 'short'] as const).flatMap((width) => {
      const formatter = new Intl.DateTimeFormat(locale, { month: width, timeZone: 'UTC' });
      return createRange(1, 12).map((month) => [foldText(formatter.format(Date.UTC(2000, month - 1))), month] as const);
    }),
  ),
);

/** Minutes after midnight. Sheets print a 12-hour clock without AM or PM, which `defaultMeridiem` supplies. */
export function parseClockTime(text: string, defaultMeridiem: 'a' | 'p'): number | null {
  const match = TIME_PATTERN.exec(toLatinDigits(text));
  if (!match) return null;
  const [, hour, minute, meridiem = defaultMeridiem] = match;
  const minuteOfDay = Number(hour) * 60 + Number(minute);
  return meridiem.toLowerCase() === 'p' && minuteOfDay < NOON_MINUTE ? minuteOfDay + NOON_MINUTE : minuteOfDay;
}

function parseDateFields(year: string, month: string, day: string): CivilDate | null {
  const monthNumber = String(MONTHS_BY_NAME.get(month) ?? month);
  const fullYear = year.length === 2 ? `20${year}` : year;
  return parseIsoDate(`${fullYear}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`);
}

/** Every date that `text` can mean: year first, day first, month first, or a spreadsheet serial number. */
export function parseDateCandidates(text: string): CivilDate[] {
  const fields = foldText(text.replace(/[T ]0?0:00(:00)?$/, '')).split(' ');
  if (fields.length === 1 && /^\d{5}$/.test(fields[0])) return [SPREADSHEET_EPOCH + Number(fields[0])];
  if (fields.length !== 3) return [];

  const [first, second, third] = fields;
  return [
    parseDateFields(first, second, third),
    parseDateFields(third, second, first),
    parseDateFields(third, first, second),
  ].filter((date) => date !== null);
}
