import { useState } from 'react';

import { type CivilMonth, getCivilMonth } from '@/lib/domain/calendar/civil-month';
import { getDefaultRamadanYear } from '@/lib/domain/fasting/fasting-table';
import { isRamadanDay } from '@/lib/domain/fasting/ramadan';
import { getDateParts } from '@/lib/domain/time/civil-date';
import { useTimetable, useToday } from '@/lib/hooks/use-timetable';

export const TABLE_MODES = ['ramadan', 'year'] as const;

export interface TableSelection {
  mode: (typeof TABLE_MODES)[number];
  hijriYear: number;
  gregorianYear: number;
  /** Null when every month is collapsed. */
  expandedMonth: CivilMonth | null;
}

/** What the fasting table shows. Each field follows today's date until the user changes it. */
export function useTableSelection() {
  const timetable = useTimetable();
  const today = useToday();
  const [overrides, setOverrides] = useState<Partial<TableSelection>>({});
  const selection: TableSelection = {
    mode: 'ramadan',
    hijriYear: getDefaultRamadanYear(timetable, today),
    gregorianYear: getDateParts(today).year,
    expandedMonth: getCivilMonth(today),
    ...overrides,
  };

  function updateSelection(changes: Partial<TableSelection>): void {
    setOverrides((current) => ({ ...current, ...changes }));
  }

  /** Outside Ramadan, only the full year has a row for today. */
  function selectToday(): void {
    setOverrides({ mode: isRamadanDay(timetable, today) ? selection.mode : 'year' });
  }

  return { selection, updateSelection, selectToday };
}
