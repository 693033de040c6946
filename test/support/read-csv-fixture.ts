import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readCsvFixture(fileName) {
  return parse(readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8'), { columns: true });
}
