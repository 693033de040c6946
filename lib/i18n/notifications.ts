import type { TFunction } from 'i18next';

import type { AlarmKind } from '@/lib/domain/alarms/alarm';
import type { Occurrence } from '@/lib/domain/alarms/occurrence';
import type { PlannedAlarm } from '@/lib/domain/alarms/planner';
import { getForbiddenFast } from '@/lib/domain/fasting/forbidden-fasts';
import { getPeriods, getTimelineState } from '@/lib/domain/prayer/timeline';
import type { Timetable } from '@/lib/domain/prayer/timetable';
import type { AlarmSound } from '@/lib/domain/settings/settings';
import type { Language } from '@/lib/domain/text/language';
import { addMinutes, type Instant } from '@/lib/domain/time/instant';
import type { AlarmNotification } from '@/lib/ports/alarm-scheduler';

import { createCalendarFormatter } from './calendar-formatter';
import { createFormatter, type Formatter } from './formatter';
import { i18n } from './i18n';

export const TEST_ALARM_ID = 'test';
const RENEWAL_NOTICE_ID = 'renewal';

/** Longer than the adhan, which a new notification would cut off. */
const RENEWAL_NOTICE_DELAY_MIN = 5;
const SEPARATOR = ' · ';

const TAP_PATHS: Partial<Record<AlarmKind, string>> = {
  ishraq: '/duha',
  chasht: '/duha',
  duhaEnd: '/duha',
  sehri: '/fasting',
  iftar: '/fasting',
};

interface TextContext {
  t: TFunction;
  formatter: Formatter;
  timetable: Timetable;
}

function formatTitle({ occurrences }: PlannedAlarm, { formatter, timetable }: TextContext): string {
  const eventTexts = occurrences.flatMap(({ kind, date, eventAt, offsetBase }) => {
    const events: AlarmKind[] = offsetBase === eventAt ? [kind] : [kind, 'iftar'];
    const day = timetable.getDay(date);
    return events.map((event) => `${formatter.getEventName(event, date)} ${formatter.formatDayTime(day, event)}`);
  });
  return [...new Set(eventTexts)].join(SEPARATOR);
}

function hasEnded({ kind, date, at, eventAt }: Occurrence, timetable: Timetable): boolean {
  if (kind === 'iftar') return false;
  if (kind === 'sehri' || kind === 'duhaEnd') return at >= eventAt;
  return at >= getPeriods(timetable.getDay(date))[kind].end;
}

function formatStatus(occurrence: Occurrence, { t, formatter, timetable }: TextContext): string {
  const { at, offsetBase } = occurrence;
  const duration = formatter.formatDuration(Math.abs(offsetBase - at));
  if (at < offsetBase) return t('notifications.early', { duration });
  if (hasEnded(occurrence, timetable)) return t('notifications.ended');
  return at === offsetBase ? t('notifications.started') : t('notifications.startedAgo', { duration });
}

function listFastingWarnings({ kind, date }: Occurrence, { t, formatter, timetable }: TextContext): string[] {
  if (kind !== 'sehri' && kind !== 'iftar') return [];
  const forbiddenFast = getForbiddenFast(timetable, date);
  const { cautiousSehriEnd } = timetable.getDay(date);
  const warnings = forbiddenFast ? [createCalendarFormatter(formatter).describeForbiddenFast(forbiddenFast)] : [];
  if (kind === 'sehri' && cautiousSehriEnd !== null) {
    warnings.push(t('times.cautiousSehri', { time: formatter.formatTime(cautiousSehriEnd) }));
  }
  return warnings;
}

function formatBody({ at, occurrences }: PlannedAlarm, context: TextContext): string {
  const { t, formatter, timetable } = context;
  const lines = occurrences.map((occurrence) => {
    const status = formatStatus(occurrence, context);
    return occurrences.length === 1 ? status : `${formatter.getEventName(occurrence.kind)}: ${status}`;
  });

  lines.unshift(...occurrences.flatMap((occurrence) => listFastingWarnings(occurrence, context)));

  const { currentForbidden } = getTimelineState(timetable, at);
  if (currentForbidden) {
    lines.push(t('notifications.forbiddenUntil', { time: formatter.formatPeriodEnd(currentForbidden) }));
  }
  if (currentForbidden?.kind === 'forbiddenSunset') lines.push(t('times.asrException'));
  return [...lines, timetable.place.name[formatter.language]].join(SEPARATOR);
}

/** One notification per planned alarm, then the notice to open the app. */
export function buildNotifications(
  plan: PlannedAlarm[],
  timetable: Timetable,
  language: Language,
): AlarmNotification[] {
  const lastAlarm = plan.at(-1);
  if (!lastAlarm) return [];

  const t = i18n.getFixedT(language);
  const context = { t, timetable, formatter: createFormatter(language, timetable.place.tz) };
  const alarms = plan.map((alarm) => ({
    id: alarm.id,
    at: alarm.at,
    title: formatTitle(alarm, context),
    body: formatBody(alarm, context),
    sound: alarm.sound,
    path: TAP_PATHS[alarm.occurrences[0].kind] ?? '/',
  }));
  const renewalNotice: AlarmNotification = {
    id: RENEWAL_NOTICE_ID,
    at: addMinutes(lastAlarm.at, RENEWAL_NOTICE_DELAY_MIN),
    title: t('notifications.renewalTitle'),
    body: t('notifications.renewalBody'),
    // A sound five minutes after an early iftar alarm could be taken for iftar itself.
    sound: 'silent',
    path: '/alarms',
  };
  return [...alarms, renewalNotice];
}

export function buildTestNotification(at: Instant, sound: AlarmSound, language: Language): AlarmNotification {
  const t = i18n.getFixedT(language);
  const title = t('notifications.testTitle');
  return { id: TEST_ALARM_ID, at, title, body: t('notifications.testBody'), sound, path: '/alarms' };
}

export function getChannelNames(language: Language): Record<AlarmSound, string> {
  return i18n.getFixedT(language)('alarms.sounds', { returnObjects: true });
}
