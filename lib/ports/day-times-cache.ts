import type { DayTimes } from '@/lib/domain/prayer/day-times';
import type { Timetable } from '@/lib/domain/prayer/timetable';

export type CalculationInputs = Pick<Timetable, 'place' | 'settings'>;

export interface DayTimesCache {
  /** Only the days that this build stored for exactly these `inputs`. */
  loadDays(inputs: CalculationInputs): Promise<DayTimes[]>;
  replaceDays(inputs: CalculationInputs, days: DayTimes[]): Promise<void>;
}
