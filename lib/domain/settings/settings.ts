import * as v from 'valibot';

import { createIntegerSchema, type IntegerRange } from '../integer-range';
import { LANGUAGES } from '../text/language';

export const METHODS = ['karachi', 'mwl', 'isna', 'egypt', 'ummAlQura'] as const;
export const ASR_SCHOOLS = ['hanafi', 'standard'] as const;
/** In descending priority, for alarms that ring in the same minute. */
export const ALARM_SOUNDS = ['adhan', 'beep', 'silent'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;

export type Method = (typeof METHODS)[number];
export type AsrSchool = (typeof ASR_SCHOOLS)[number];
export type AlarmSound = (typeof ALARM_SOUNDS)[number];

export const HIJRI_OFFSET_RANGE: IntegerRange = { min: -2, max: 2 };
export const PRECAUTION_RANGE: IntegerRange = { min: 0, max: 10 };
export const ISHRAQ_WAIT_RANGE: IntegerRange = { min: 10, max: 30 };
export const READER_SCALE_RANGE: IntegerRange = { min: 80, max: 180 };

/** Null means automatic: the value follows the place's country. */
function allowAutomatic<Schema extends v.GenericSchema>(schema: Schema) {
  return v.fallback(v.nullable(schema), null);
}

const settingsSchema = v.object({
  method: allowAutomatic(v.picklist(METHODS)),
  asrSchool: allowAutomatic(v.picklist(ASR_SCHOOLS)),
  hijriOffset: allowAutomatic(createIntegerSchema(HIJRI_OFFSET_RANGE)),
  precautionMin: allowAutomatic(createIntegerSchema(PRECAUTION_RANGE)),
  hijriAtSunset: v.fallback(v.boolean(), false),
  useOfficialCalendar: v.fallback(v.boolean(), true),
  ishraqWaitMin: v.fallback(createIntegerSchema(ISHRAQ_WAIT_RANGE), 15),
  /** Null: the adhan if the build has the recording, otherwise the beep. */
  alarmSound: v.fallback(v.nullable(v.picklist(ALARM_SOUNDS)), null),
  alarmsPausedUntil: v.fallback(v.nullable(v.number()), null),
  language: v.fallback(v.picklist(LANGUAGES), 'bn'),
  theme: v.fallback(v.picklist(THEMES), 'system'),
  readerScalePercent: v.fallback(createIntegerSchema(READER_SCALE_RANGE), 100),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** Replaces each missing or invalid field with its default and keeps the others. */
export function parseSettings(storedValues: object): Settings {
  return v.parse(settingsSchema, storedValues);
}

export const DEFAULT_SETTINGS = parseSettings({});
