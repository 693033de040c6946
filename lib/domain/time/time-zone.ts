import type { CivilDate } from './civil-date';
import { DAY_MS, floorToMinute, type Instant, MINUTE_MS } from './instant';

export const MINUTES_PER_DAY = 1440;

/**
 * Offsets are sampled this far apart and taken as constant between two equal samples.
 * No zone has changed its offset and changed back within six days since 1970.
 */
const SAMPLE_INTERVAL_MS = 6 * DAY_MS;

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  /** Offset in minutes by sample index. */
  offsets: Map<number, number>;
  /** The instant of the offset change that follows a sample, by sample index. */
  transitions: Map<number, Instant>;
}

const zoneCaches = new Map<string, ZoneCache>();

export function clearTimeZoneCache(): void {
  zoneCaches.clear();
}

function getZoneCache(tz: string): ZoneCache {
  let cache = zoneCaches.get(tz);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: tz,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    cache = { formatter, offsets: new Map(), transitions: new Map() };
    zoneCaches.set(tz, cache);
  }
  return cache;
}

/** `instant` must be a whole minute. Parses `format` output, because Hermes mislabels `formatToParts` on iOS. */
function readOffsetMinutes(formatter: Intl.DateTimeFormat, instant: Instant): number {
  const [month, day, year, hour, minute] = (formatter.format(instant).match(/\d+/g) ?? []).map(Number);
  // Some engines print midnight as hour 24 despite `hourCycle`.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - instant) / MINUTE_MS;
}

function getSampleOffset(cache: ZoneCache, sampleIndex: number): number {
  let offset = cache.offsets.get(sampleIndex);
  if (offset === undefined) {
    offset = readOffsetMinutes(cache.formatter, sampleIndex * SAMPLE_INTERVAL_MS);
    cache.offsets.set(sampleIndex, offset);
  }
  return offset;
}

/** Bisects to the first minute whose offset differs from that of the sample at `sampleIndex`. */
function findTransition(cache: ZoneCache, sampleIndex: number): Instant {
  const cachedTransition = cache.transitions.get(sampleIndex);
  if (cachedTransition !== undefined) return cachedTransition;

  const offsetBefore = getSampleOffset(cache, sampleIndex);
  let low = sampleIndex * SAMPLE_INTERVAL_MS;
  let high = low + SAMPLE_INTERVAL_MS;
  while (high - low > MINUTE_MS) {
    const middle = floorToMinute((low + high) / 2);
    if (readOffsetMinutes(cache.formatter, middle) === offsetBefore) low = middle;
    else high = middle;
  }
  cache.transitions.set(sampleIndex, high);
  return high;
}

/** Minutes east of UTC: 360 in Asia/Dhaka. Throws a RangeError for an unknown `tz`. */
export function getUtcOffsetMinutes(instant: Instant, tz: string): number {
  const cache = getZoneCache(tz);
  const sampleIndex = Math.floor(instant / SAMPLE_INTERVAL_MS);
  const offsetBefore = getSampleOffset(cache, sampleIndex);
  const offsetAfter = getSampleOffset(cache, sampleIndex + 1);
  if (offsetBefore === offsetAfter) return offsetBefore;
  return instant < findTransition(cache, sampleIndex) ? offsetBefore : offsetAfter;
}

function getLocalEpochMinute(instant: Instant, tz: string): number {
  return Math.floor(instant / MINUTE_MS) + getUtcOffsetMinutes(instant, tz);
}

export function getCivilDate(instant: Instant, tz: string): CivilDate {
  return Math.floor(getLocalEpochMinute(instant, tz) / MINUTES_PER_DAY);
}

/** The wall-clock time as whole minutes after midnight, 0 to 1439. */
export function getMinuteOfDay(instant: Instant, tz: string): number {
  const epochMinute = getLocalEpochMinute(instant, tz);
  return epochMinute - Math.floor(epochMinute / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

/**
 * The instant at which the wall clock in `tz` shows `minuteOfDay` on `date`.
 * A repeated time gives its first occurrence, and a skipped time moves forward by the length of the gap.
 */
export function getInstantAt(date: CivilDate, minuteOfDay: number, tz: string): Instant {
  const wallClockMs = date * DAY_MS + minuteOfDay * MINUTE_MS;
  const offsetBefore = getUtcOffsetMinutes(wallClockMs - DAY_MS, tz);
  const offsetAfter = getUtcOffsetMinutes(wallClockMs + DAY_MS, tz);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMinutes(wallClockMs - offset * MINUTE_MS, tz) === offset,
  );
  return wallClockMs - (validOffset ?? offsetBefore) * MINUTE_MS;
}
