import { parseArgs } from 'node:util';
import * as v from 'valibot';

import { type IntegerRange, isInRange } from '@/lib/domain/integer-range';
import type { Place } from '@/lib/domain/place/place';
import {
  ASR_SCHOOLS,
  HIJRI_OFFSET_RANGE,
  ISHRAQ_WAIT_RANGE,
  METHODS,
  parseSettings,
  PRECAUTION_RANGE,
  type Settings,
} from '@/lib/domain/settings/settings';
import { toLatinDigits } from '@/lib/domain/text/digits';
import { type CivilDate, parseIsoDate } from '@/lib/domain/time/civil-date';
import { getCivilDate } from '@/lib/domain/time/time-zone';

import { findDistrict } from './data/districts/district-lookup';
import { createParserSchema } from './parser-schema';

export const USAGE = `Usage: npm run -s timetable -- <place> [options]

Place, one of:
  --district NAME      A district of Bangladesh, by id or by any Bangla or English name
  --lat N --lon N --tz ZONE --country CODE

Options:
  --from YYYY-MM-DD    First date (default: today at the place)
  --days N             Number of days (default: 1)
  --method NAME        ${METHODS.join(', ')} (default: by country)
  --asr NAME           ${ASR_SCHOOLS.join(', ')} (default: by country)
  --precaution N       off, or 0 to 10 minutes (default: by country)
  --hijri-offset N     -2 to 2 days (default: by country)
  --ishraq-wait N      10 to 30 minutes (default: 15)
  --official on|off    Use published Ramadan sheets (default: on)
  --json               Print JSON instead of a table`;

const DAY_COUNT_RANGE: IntegerRange = { min: 1, max: 36_600 };

interface TimetableOptions {
  place: Place;
  settings: Settings;
  firstDate: CivilDate;
  dayCount: number;
  isJson: boolean;
}

function createNumberSchema(pattern: RegExp, typeName: string, range: IntegerRange) {
  return createParserSchema((text) => {
    const value = Number(text);
    return pattern.test(text) && isInRange(value, range) ? value : null;
  }, `${typeName} from ${range.min} to ${range.max}`);
}

function createIntegerSchema(range: IntegerRange) {
  return createNumberSchema(/^[+-]?\d+$/, 'an integer', range);
}

function createDegreesSchema(limit: number) {
  return createNumberSchema(/^[+-]?\d*\.?\d+(e-\d+)?$/, 'a number', { min: -limit, max: limit });
}

function createChoiceSchema<Choice extends string>(choices: readonly Choice[]) {
  return createParserSchema(
    (text) => choices.find((choice) => choice.toLowerCase() === text.toLowerCase()) ?? null,
    `one of ${choices.join(', ')}`,
  );
}

function parseTimeZone(text: string): string | null {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: text });
    return text;
  } catch {
    return null;
  }
}

function parseCountryCode(text: string): string | null {
  return /^[a-z]{2}$/i.test(text) ? text.toUpperCase() : null;
}

const valuesSchema = v.partial(
  v.object({
    district: createParserSchema(findDistrict, 'a known district'),
    lat: createDegreesSchema(90),
    lon: createDegreesSchema(180),
    tz: createParserSchema(parseTimeZone, 'an IANA time zone such as Europe/London'),
    country: createParserSchema(parseCountryCode, 'a two-letter country code such as GB'),
    from: createParserSchema(parseIsoDate, 'an existing date written as YYYY-MM-DD'),
    days: createIntegerSchema(DAY_COUNT_RANGE),
    method: createChoiceSchema(METHODS),
    asr: createChoiceSchema(ASR_SCHOOLS),
    precaution: v.pipe(
      v.string(),
      v.transform((text) => (text === 'off' ? '0' : text)),
      createIntegerSchema(PRECAUTION_RANGE),
    ),
    'hijri-offset': createIntegerSchema(HIJRI_OFFSET_RANGE),
    'ishraq-wait': createIntegerSchema(ISHRAQ_WAIT_RANGE),
    official: createChoiceSchema(['on', 'off']),
  }),
);

/** Rewrites `--lat -33.9` as `--lat=-33.9`, because `parseArgs` rejects a separate value that starts with a dash. */
function joinNegativeValues(args: string[]): string[] {
  const joinedArgs: string[] = [];
  for (const arg of args) {
    const isNegativeValue = /^-[\d.]/.test(arg) && joinedArgs.length > 0;
    joinedArgs.push(isNegativeValue ? `${joinedArgs.pop()}=${arg}` : arg);
  }
  return joinedArgs;
}

function resolvePlace({ district, lat, lon, tz, country }: v.InferOutput<typeof valuesSchema>): Place {
  const coordinateOptions = Object.entries({ lat, lon, tz, country });
  if (district) {
    const conflict = coordinateOptions.find(([, value]) => value !== undefined);
    if (conflict) throw new Error(`--district cannot be combined with --${conflict[0]}.`);
    return district;
  }
  if (lat === undefined || lon === undefined || tz === undefined || country === undefined) {
    const missing = coordinateOptions.filter(([, value]) => value === undefined).map(([name]) => `--${name}`);
    throw new Error(`Without --district, these options are also required: ${missing.join(', ')}.\n\n${USAGE}`);
  }
  const name = `${lat}, ${lon}`;
  return {
    id: `gps:${name}`,
    name: { bn: name, en: name },
    region: { bn: country, en: country },
    country,
    district: null,
    lat,
    lon,
    tz,
    source: 'gps',
  };
}

export function parseTimetableOptions(args: string[]): TimetableOptions {
  const stringOptions = Object.fromEntries(
    Object.keys(valuesSchema.entries).map((name) => [name, { type: 'string' } as const]),
  );
  const { values: rawValues } = parseArgs({
    args: joinNegativeValues(args.map((arg) => toLatinDigits(arg).replace('−', '-').trim())),
    options: { ...stringOptions, json: { type: 'boolean' } },
  });

  const result = v.safeParse(valuesSchema, rawValues);
  if (!result.success)
    throw new Error(result.issues.map((issue) => `--${v.getDotPath(issue)} ${issue.message}.`).join('\n'));

  const values = result.output;
  const place = resolvePlace(values);
  return {
    place,
    settings: parseSettings({
      method: values.method,
      asrSchool: values.asr,
      precautionMin: values.precaution,
      hijriOffset: values['hijri-offset'],
      ishraqWaitMin: values['ishraq-wait'],
      useOfficialCalendar: values.official !== 'off',
    }),
    firstDate: values.from ?? getCivilDate(Date.now(), place.tz),
    dayCount: values.days ?? 1,
    isJson: rawValues.json === true,
  };
}
