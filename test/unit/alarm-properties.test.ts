import * as fc from 'fast-check';

import { ALARM_KINDS, getOffsetRange } from '@/lib/domain/alarms/alarm';
import { getOccurrence, isActiveOnDate } from '@/lib/domain/alarms/occurrence';
import { getNextOccurrence, planAlarms } from '@/lib/domain/alarms/planner';
import { isRamadanDay } from '@/lib/domain/fasting/ramadan';
import { createRange } from '@/lib/domain/math';
import { getTimelineState } from '@/lib/domain/prayer/timeline';
import { createTimetable } from '@/lib/domain/prayer/timetable';
import { DEFAULT_SETTINGS, METHODS } from '@/lib/domain/settings/settings';
import { ALL_WEEKDAYS } from '@/lib/domain/time/civil-date';
import { DAY_MS } from '@/lib/domain/time/instant';
import { buildNotifications } from '@/lib/i18n/notifications';

const alarmsArbitrary = fc
  .tuple(
    ...ALARM_KINDS.map((kind) =>
      fc.record({
        kind: fc.constant(kind),
        enabled: fc.boolean(),
        offsetMin: fc.integer(getOffsetRange(kind)),
        sound: fc.constantFrom(null, 'adhan', 'beep', 'silent'),
        weekdays: fc.oneof(fc.constant(ALL_WEEKDAYS), fc.subarray(ALL_WEEKDAYS, { minLength: 1 })),
        clockMinute: kind === 'chasht' ? fc.option(fc.integer({ min: 0, max: 1439 })) : fc.constant(null),
      }),
    ),
  )
  .filter((alarms) => alarms.some((alarm) => alarm.enabled));

const ZONE_LONGITUDES = [
  ['Asia/Dhaka', 90],
  ['Europe/London', 0],
  ['Atlantic/Reykjavik', -22],
  ['Asia/Shanghai', 76],
  ['America/New_York', -74],
  ['Pacific/Kiritimati', -157],
];

const scenarioArbitrary = fc
  .record({
    alarms: alarmsArbitrary,
    zone: fc.constantFrom(...ZONE_LONGITUDES),
    latTenths: fc.noBias(fc.integer({ min: -800, max: 800 })),
    now: fc.noBias(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2034, 0) })),
    pauseMs: fc.option(fc.integer({ min: 0, max: 10 * DAY_MS }), { freq: 2 }),
    settings: fc.record({ method: fc.constantFrom(...METHODS), precautionMin: fc.integer({ min: 0, max: 10 }) }),
  })
  .map(({ alarms, zone: [tz, lon], latTenths, now, pauseMs, settings }) => {
    const place = { lat: latTenths / 10, lon, tz, country: 'GB', district: null, name: { en: 'Place' } };
    const timetable = createTimetable({ place, settings: { ...DEFAULT_SETTINGS, ...settings }, district: null });
    const context = { timetable, settingsSound: null, hasAdhan: true, pausedUntil: pauseMs && now + pauseMs };
    return { alarms, now, timetable, context, plan: planAlarms(alarms, context, now) };
  });

function assertForAnyScenario(assertion) {
  fc.assert(fc.property(scenarioArbitrary, assertion), { seed: 1448, numRuns: 200 });
}

test('the plan, the renewal notice and a test alarm never pass 64', () => {
  assertForAnyScenario(({ plan, timetable }) => {
    expect(buildNotifications(plan, timetable, 'en').length + 1).toBeLessThanOrEqual(64);
  });
});

test('nothing rings in the past or during a pause', () => {
  assertForAnyScenario(({ plan, now, context }) => {
    expect(plan.filter(({ at }) => at <= now || at < context.pausedUntil)).toEqual([]);
  });
});

test('no id and no minute is used twice', () => {
  assertForAnyScenario(({ plan }) => {
    expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
    expect(new Set(plan.map(({ at }) => at)).size).toBe(plan.length);
  });
});

test('nothing is missing before the last alarm kept', () => {
  assertForAnyScenario(({ plan, alarms, now, context }) => {
    const lastRing = plan.at(-1).at;
    const dates = createRange(Math.floor(now / DAY_MS) - 4, Math.ceil((lastRing - now) / DAY_MS) + 8);
    const expected = alarms
      .filter((alarm) => alarm.enabled)
      .flatMap((alarm) =>
        dates.filter((date) => isActiveOnDate(alarm, date)).map((date) => getOccurrence(alarm, date, context)),
      )
      .filter(({ at }) => at > now && at >= context.pausedUntil && at <= lastRing);
    const toKeys = (occurrences) => occurrences.map(({ kind, at }) => `${at} ${kind}`).sort();

    expect(toKeys(plan.flatMap(({ occurrences }) => occurrences))).toEqual(toKeys(expected));
  });
});

test('each alarm first rings at the time that its editor shows', () => {
  assertForAnyScenario(({ plan, alarms, now, context }) => {
    for (const alarm of alarms) {
      const firstRing = plan.find(({ occurrences }) => occurrences.some(({ kind }) => kind === alarm.kind));
      if (firstRing) expect(firstRing.at).toBe(getNextOccurrence(alarm, context, now).at);
    }
  });
});

test('in fasting hours, only a daytime prayer under a risen sun plays the adhan', () => {
  assertForAnyScenario(({ plan, timetable }) => {
    const adhans = plan.flatMap(({ occurrences }) => occurrences).filter(({ sound }) => sound === 'adhan');
    const unsafeAdhans = adhans.filter(({ kind, date, at }) =>
      createRange(date - 1, 3).some((fastDate) => {
        const { fajr, sunrise, sunset, iftar } = timetable.getDay(fastDate).shown;
        const isFasting = fajr < at && at < (isRamadanDay(timetable, fastDate) ? iftar : sunset);
        const isDaytimePrayer = ['ishraq', 'chasht', 'duhaEnd', 'dhuhr', 'asr'].includes(kind);
        return isFasting && !(isDaytimePrayer && sunrise <= at && at < sunset - 15 * 60_000);
      }),
    );
    expect(unsafeAdhans).toEqual([]);
  });
});

test('every alarm inside a forbidden period says that prayer is forbidden', () => {
  assertForAnyScenario(({ plan, timetable }) => {
    const notifications = buildNotifications(plan, timetable, 'en').slice(0, -1);
    const forbidden = notifications.filter(({ at }) => getTimelineState(timetable, at).currentForbidden);
    expect(forbidden.filter(({ body }) => !body.includes('Prayer is forbidden'))).toEqual([]);
  });
});
