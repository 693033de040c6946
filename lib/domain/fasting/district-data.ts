import type { Coordinates } from '../place/place';
import type { CivilDate } from '../time/civil-date';

export const OFFICIAL_CALENDAR_TZ = 'Asia/Dhaka';

/** One day of an Islamic Foundation district sheet. Times are minutes after midnight in `OFFICIAL_CALENDAR_TZ`. */
export interface OfficialRamadanRow {
  hijriYear: number;
  dayNumber: number;
  date: CivilDate;
  sehriEndMinute: number;
  iftarMinute: number;
}

export interface DistrictData {
  id: string;
  /** The easternmost point of the district's boundary. */
  eastEdge: Coordinates;
  /** The westernmost point of the district's boundary. */
  westEdge: Coordinates;
  /** Every published year, in date order. */
  officialRows: OfficialRamadanRow[];
}
