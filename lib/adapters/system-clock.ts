import { getCalendars } from 'expo-localization';

import type { Clock } from '@/lib/ports/clock';

export const systemClock: Clock = {
  getNow: () => Date.now(),
  // Asks the system on each call. Hermes caches its own time zone for the life of the process.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
