import { type Info, parse } from 'csv-parse/sync';

import { foldText } from '@/lib/domain/search/fold';

const COLUMN_NAMES = {
  district: ['district', 'জেলা'],
  day: ['day', 'ramadan', 'রমজান', 'রোজা'],
  date: ['date', 'তারিখ'],
  sehri_end: ['sehri_end', 'sehri', 'সাহরির শেষ সময়', 'সাহরির শেষ', 'সাহরি', 'সেহরির শেষ সময়', 'সেহরির শেষ', 'সেহরি'],
  iftar: ['iftar', 'ইফতারের সময়', 'ইফতার'],
};
const DELIMITERS = [',', ';', '\t'];

export interface SheetRecord {
  lineNumber: number;
  /** Cell text by column name. */
  cells: Record<string, string>;
}

interface CsvRow {
  record: string[];
  info: Info;
}

function parseRows(text: string, delimiter: string): CsvRow[] {
  const rows: unknown = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    info: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  });
  return rows as CsvRow[];
}

function toHeaderKey(text: string): string {
  return foldText(text).replaceAll(' ', '');
}

const COLUMNS_BY_HEADER_KEY = new Map(
  Object.entries(COLUMN_NAMES).flatMap(([column, names]) => names.map((name) => [toHeaderKey(name), column] as const)),
);

/** The column name of each cell, or null if `record` is not a header row. */
function parseHeader(record: string[]): (string | undefined)[] | null {
  // Data rows are mostly numbers, so this rejects them without folding each cell.
  if (record.filter((cell) => /\p{L}/u.test(cell)).length < Object.keys(COLUMN_NAMES).length) return null;

  const columns = record.map((cell) => COLUMNS_BY_HEADER_KEY.get(toHeaderKey(cell)));
  const hasEachColumnOnce = Object.keys(COLUMN_NAMES).every(
    (name) => columns.filter((column) => column === name).length === 1,
  );
  return hasEachColumnOnce ? columns : null;
}

/** Skips title rows above the first header. A later header applies to the rows below it. */
function toRecords(rows: CsvRow[]): SheetRecord[] {
  const records: SheetRecord[] = [];
  let columnIndexes: [string, number][] | null = null;
  for (const { record, info } of rows) {
    const header = parseHeader(record);
    if (header) {
      columnIndexes = Object.keys(COLUMN_NAMES).map((name) => [name, header.indexOf(name)]);
    } else if (columnIndexes) {
      const cells = Object.fromEntries(columnIndexes.map(([name, index]) => [name, (record[index] ?? '').trim()]));
      records.push({ lineNumber: info.lines, cells });
    }
  }
  return records;
}

/** Reads a CSV file as a spreadsheet saves it. The delimiter is the one that splits some line into the header. */
export function parseSheetRecords(text: string): SheetRecord[] {
  const lines = text.split(/[\r\n]+/);
  const delimiter = DELIMITERS.find((candidate) => lines.some((line) => parseHeader(line.split(candidate))));
  if (!delimiter) {
    throw new Error(`expected UTF-8 text with one header cell for each of ${Object.keys(COLUMN_NAMES).join(', ')}`);
  }
  return toRecords(parseRows(text, delimiter));
}
