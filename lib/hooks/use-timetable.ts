import { useMemo } from 'react';

import { getTimelineState, type TimelineState } from '@/lib/domain/prayer/timeline';
import type { Timetable } from '@/lib/domain/prayer/timetable';
import type { CivilDate } from '@/lib/domain/time/civil-date';
import { getCivilDate } from '@/lib/domain/time/time-zone';
import { selectTimetable } from '@/lib/store/timetable';

import { useClockSelector, useCurrentMinute } from './use-clock';
import { useAppSelector } from './use-store';

export function useTimetable(): Timetable {
  return useAppSelector(selectTimetable);
}

/** The current date in the place's time zone. */
export function useToday(): CivilDate {
  const { tz } = useTimetable().place;
  return useClockSelector((now) => getCivilDate(now, tz));
}

export function useTimelineState(): TimelineState {
  const timetable = useTimetable();
  const now = useCurrentMinute();
  return useMemo(() => getTimelineState(timetable, now), [timetable, now]);
}
