import * as v from 'valibot';

import { createIntegerSchema, type IntegerRange } from '../integer-range';
import { ALARM_SOUNDS, type AlarmSound } from '../settings/settings';
import { ALL_WEEKDAYS } from '../time/civil-date';
import { MINUTES_PER_DAY } from '../time/time-zone';

/** In the order of a day. */
export const ALARM_KINDS = [
  'sehri',
  'fajr',
  'ishraq',
  'chasht',
  'duhaEnd',
  'dhuhr',
  'asr',
  'iftar',
  'maghrib',
  'awwabin',
  'isha',
  'tahajjud',
] as const;
export type AlarmKind = (typeof ALARM_KINDS)[number];

export interface Alarm {
  kind: AlarmKind;
  enabled: boolean;
  offsetMin: number;
  /** Null: the kind's default sound. */
  sound: AlarmSound | null;
  /** 0 is Sunday. Never empty. */
  weekdays: number[];
  /** Chasht only: a wall-clock time in minutes after midnight, which replaces the offset. */
  clockMinute: number | null;
}

export type Alarms = Record<AlarmKind, Alarm>;

const DEFAULT_OFFSETS: Partial<Record<AlarmKind, number>> = { sehri: -45, duhaEnd: -15 };

/** The last call for Duha must leave time to pray before the midday forbidden period. */
export function getOffsetRange(kind: AlarmKind): IntegerRange {
  return { min: -60, max: kind === 'duhaEnd' ? -5 : 60 };
}

/** Replaces each missing or invalid field with the default of `kind` and keeps the others. */
export function parseAlarm(kind: AlarmKind, storedValues: object = {}): Alarm {
  const schema = v.object({
    enabled: v.fallback(v.boolean(), false),
    offsetMin: v.fallback(createIntegerSchema(getOffsetRange(kind)), DEFAULT_OFFSETS[kind] ?? 0),
    sound: v.fallback(v.nullable(v.picklist(ALARM_SOUNDS)), null),
    weekdays: v.fallback(v.pipe(v.array(v.picklist(ALL_WEEKDAYS)), v.nonEmpty()), ALL_WEEKDAYS),
    clockMinute: v.fallback(v.nullable(createIntegerSchema({ min: 0, max: MINUTES_PER_DAY - 1 })), null),
  });
  return { kind, ...v.parse(schema, storedValues) };
}

/** One alarm of every kind: the given ones, and disabled defaults for the rest. */
export function completeAlarms(storedAlarms: { kind: string }[]): Alarms {
  const storedByKind = new Map(storedAlarms.map((alarm) => [alarm.kind, alarm]));
  return Object.fromEntries(ALARM_KINDS.map((kind) => [kind, parseAlarm(kind, storedByKind.get(kind))])) as Alarms;
}
