import type { AsrSchool, Method } from '../settings/settings';

/** Degrees below the horizon. A null `isha` means a fixed interval after Maghrib. */
export const METHOD_ANGLES: Record<Method, { fajr: number; isha: number | null }> = {
  karachi: { fajr: 18, isha: 18 },
  mwl: { fajr: 18, isha: 17 },
  isna: { fajr: 15, isha: 15 },
  egypt: { fajr: 19.5, isha: 17.5 },
  ummAlQura: { fajr: 18.5, isha: null },
};

export const ISHA_INTERVAL_MIN = 90;
export const RAMADAN_ISHA_INTERVAL_MIN = 120;

export const ASR_SHADOW_FACTORS: Record<AsrSchool, number> = { standard: 1, hanafi: 2 };
