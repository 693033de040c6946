import { fromHijriDate, RAMADAN_MONTH } from '@/lib/domain/calendar/hijri-date';
import type { OfficialRamadanRow } from '@/lib/domain/fasting/district-data';
import { parseWholeNumber } from '@/lib/domain/text/digits';
import { type CivilDate, formatIsoDate } from '@/lib/domain/time/civil-date';

import { assertNoErrors } from '../assert-no-errors';
import { parseSheetRecords, type SheetRecord } from './sheet-csv';
import { parseSheetRow, type SheetRow } from './sheet-row';
import { findDistrict } from '../districts/district-lookup';

const MIN_RAMADAN_DAYS = 29;
const MAX_REPORTED_ERRORS = 20;

export interface DistrictRamadanRow extends OfficialRamadanRow {
  districtId: string;
}

function truncateErrors(errors: string[]): string[] {
  const omittedCount = errors.length - MAX_REPORTED_ERRORS;
  return omittedCount > 0 ? [...errors.slice(0, MAX_REPORTED_ERRORS), `and ${omittedCount} more errors`] : errors;
}

/** Keeps the records of an unknown district name, which may be a misspelling of this one. */
function omitOtherDistricts(records: SheetRecord[], districtId: string): SheetRecord[] {
  const names = [...new Set(records.map(({ cells }) => cells.district))];
  const keptNames = names.filter((name) => {
    const place = findDistrict(name);
    return place === null || place.district === districtId;
  });
  return records.filter(({ cells }) => keptNames.includes(cells.district));
}

function parseRows(records: SheetRecord[], tableStart: CivilDate): SheetRow[] {
  const rows: SheetRow[] = [];
  const errors: string[] = [];
  for (const record of records) {
    try {
      rows.push(parseSheetRow(record, tableStart));
    } catch (error) {
      errors.push(`line ${record.lineNumber}: ${(error as Error).message}`);
    }
  }
  assertNoErrors(truncateErrors(errors));
  return rows;
}

/** Every district in the file must have each day exactly once, up to the file's last day. */
function findDayErrors(rows: SheetRow[]): string[] {
  const dayCount = Math.max(MIN_RAMADAN_DAYS, ...rows.map((row) => row.dayNumber));
  const errors: string[] = [];
  for (const districtId of new Set(rows.map((row) => row.districtId))) {
    const districtRows = rows.filter((row) => row.districtId === districtId);
    for (let dayNumber = 1; dayNumber <= dayCount; dayNumber++) {
      const [first, ...repeats] = districtRows.filter((row) => row.dayNumber === dayNumber);
      if (!first)
        errors.push(
          `day ${dayNumber} of ${districtId} is missing; its rows start at line ${districtRows[0].lineNumber}`,
        );
      for (const { lineNumber } of repeats) {
        errors.push(`line ${lineNumber}: day ${dayNumber} of ${districtId} repeats line ${first.lineNumber}`);
      }
    }
  }
  return errors;
}

/** Every row must imply the same 1 Ramadan as the first row. */
function findDateErrors([first, ...others]: SheetRow[]): string[] {
  return others.flatMap(({ lineNumber, dayNumber, date }) => {
    const expected = first.date + dayNumber - first.dayNumber;
    if (date === expected) return [];
    return `line ${lineNumber}: date is ${formatIsoDate(date)}, but line ${first.lineNumber} puts day ${dayNumber} on ${formatIsoDate(expected)}`;
  });
}

/**
 * Parses and validates one year's file. Throws an error that names `fileName` and each invalid line.
 * With `districtId`, the rows of the other districts are skipped.
 */
export function parseOfficialRamadanFile(fileName: string, text: string, districtId?: string): DistrictRamadanRow[] {
  const hijriYear = parseWholeNumber(fileName.replace(/\.csv$/i, ''));
  const tableStart = hijriYear === null ? null : fromHijriDate({ year: hijriYear, month: RAMADAN_MONTH, day: 1 }, 0);
  if (hijriYear === null || tableStart === null) {
    throw new Error(`${fileName} must be named after its Hijri year, such as 1448.csv.`);
  }

  try {
    const records = parseSheetRecords(text);
    if (records.length === 0) throw new Error('no rows follow the header');
    const rows = parseRows(districtId ? omitOtherDistricts(records, districtId) : records, tableStart);
    assertNoErrors(truncateErrors([...findDayErrors(rows), ...findDateErrors(rows)]));
    return rows
      .map(({ lineNumber, ...row }) => ({ hijriYear, ...row }))
      .sort((first, second) => first.date - second.date);
  } catch (error) {
    throw new Error(`${fileName} is invalid:\n${(error as Error).message}`, { cause: error });
  }
}
