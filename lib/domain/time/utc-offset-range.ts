/** Inclusive bounds, in hours east of UTC. */
interface UtcOffsetRange {
  minHours: number;
  maxHours: number;
}

/** Keyed by the area of an IANA zone id, the part before its first slash. */
const RANGES_BY_AREA = new Map<string, UtcOffsetRange>([
  ['Africa', { minHours: -2, maxHours: 4 }],
  ['America', { minHours: -12, maxHours: 1 }],
  ['Asia', { minHours: 1, maxHours: 14 }],
  ['Atlantic', { minHours: -5, maxHours: 3 }],
  ['Australia', { minHours: 7, maxHours: 12 }],
  ['Europe', { minHours: -1, maxHours: 6 }],
  ['Indian', { minHours: 2, maxHours: 8 }],
]);

const WORLD_RANGE: UtcOffsetRange = { minHours: -12, maxHours: 14 };

/** Bounds every UTC offset that `tz` has had since 1900, from its id alone. */
export function getUtcOffsetRange(tz: string): UtcOffsetRange {
  const [area] = tz.split('/');
  return RANGES_BY_AREA.get(area) ?? WORLD_RANGE;
}
