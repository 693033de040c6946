import type { Alarm, AlarmKind } from './alarm';
import { isRamadanDay } from '../fasting/ramadan';
import { FORBIDDEN_SUNSET_DURATION_MIN } from '../prayer/timeline';
import type { Timetable } from '../prayer/timetable';
import { ALARM_SOUNDS, type AlarmSound } from '../settings/settings';
import type { CivilDate } from '../time/civil-date';
import { addMinutes, type Instant } from '../time/instant';

const KINDS_WITH_SETTINGS_SOUND: AlarmKind[] = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha', 'iftar'];
const DAYTIME_KINDS: AlarmKind[] = ['ishraq', 'chasht', 'duhaEnd', 'dhuhr', 'asr'];

export interface SoundContext {
  settingsSound: AlarmSound | null;
  hasAdhan: boolean;
}

interface Ring {
  kind: AlarmKind;
  date: CivilDate;
  at: Instant;
}

function toAvailableSound(sound: AlarmSound, hasAdhan: boolean): AlarmSound {
  return sound === 'adhan' && !hasAdhan ? 'beep' : sound;
}

export function getSettingsSound({ settingsSound, hasAdhan }: SoundContext): AlarmSound {
  return toAvailableSound(settingsSound ?? 'adhan', hasAdhan);
}

/** The sound that the editor shows as selected. */
export function getSelectedSound({ kind, sound }: Alarm, context: SoundContext): AlarmSound {
  if (sound) return toAvailableSound(sound, context.hasAdhan);
  return KINDS_WITH_SETTINGS_SOUND.includes(kind) ? getSettingsSound(context) : 'beep';
}

export function getHighestPrioritySound(sounds: AlarmSound[]): AlarmSound {
  return ALARM_SOUNDS.find((sound) => sounds.includes(sound)) ?? 'silent';
}

function isDuringFast({ kind, date, at }: Ring, timetable: Timetable): boolean {
  const { shown } = timetable.getDay(date);
  const fastStart = kind === 'sehri' ? shown.sehriEnd : shown.fajr;
  const fastEnd = kind === 'iftar' || isRamadanDay(timetable, date) ? shown.iftar : shown.maghrib;
  return fastStart < at && at < fastEnd;
}

/** False when a household could take the adhan for the one that starts or ends the fast, and eat by it. */
export function isAdhanSafe(ring: Ring, timetable: Timetable): boolean {
  if (DAYTIME_KINDS.includes(ring.kind)) {
    const { sunrise, sunset } = timetable.getDay(ring.date).shown;
    return sunrise <= ring.at && ring.at < addMinutes(sunset, -FORBIDDEN_SUNSET_DURATION_MIN);
  }
  // In a very short night, an offset can reach into the previous or the next day's fast.
  return ![-1, 0, 1].some((dayOffset) => isDuringFast({ ...ring, date: ring.date + dayOffset }, timetable));
}
