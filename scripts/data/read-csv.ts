import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DATA_DIRECTORY } from '../paths';

/** Reads a CSV file under `DATA_DIRECTORY`. The header row names the keys, and every value is a string. */
export function readCsv<Row>(relativePath: string): Row[] {
  const text = readFileSync(path.join(DATA_DIRECTORY, relativePath), 'utf8');
  return parse(text, { columns: true, bom: true, skip_empty_lines: true }) as Row[];
}

export function splitAliases(cell: string): string[] {
  return cell.split('|').filter(Boolean);
}
