import { Database } from 'node-sqlite3-wasm';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_DATABASE_PATH, CONTENT_MANIFEST_PATH, GENERATED_DIRECTORY, PROJECT_ROOT } from '../paths';
import { listFilePaths } from './list-file-paths';

const INPUT_DIRECTORIES = ['assets/data', 'scripts/data', 'lib/domain'];

/** The end of a page stays empty when the next row does not fit. With the default of 4096, that wastes 1.4 MB. */
const PAGE_SIZE_BYTES = 16_384;

function hashInputs(): string {
  const filePaths = INPUT_DIRECTORIES.flatMap((directory) => listFilePaths(path.join(PROJECT_ROOT, directory)));
  const hash = createHash('sha256');
  for (const filePath of [...filePaths, path.join(PROJECT_ROOT, 'package-lock.json')]) {
    hash.update(path.relative(PROJECT_ROOT, filePath)).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

function isUpToDate(inputHash: string): boolean {
  if (!existsSync(CONTENT_DATABASE_PATH) || !existsSync(CONTENT_MANIFEST_PATH)) return false;
  return JSON.parse(readFileSync(CONTENT_MANIFEST_PATH, 'utf8')).inputHash === inputHash;
}

async function writeDatabase(version: number): Promise<void> {
  // Imported on demand, so that an up-to-date build does not load the data packages.
  const { TABLE_WRITERS } = await import('./table-writers');
  const temporaryPath = `${CONTENT_DATABASE_PATH}.${process.pid}.tmp`;
  const database = new Database(temporaryPath);
  try {
    database.exec(`PRAGMA page_size = ${PAGE_SIZE_BYTES}; BEGIN`);
    for (const writeTables of TABLE_WRITERS) writeTables(database);
    database.exec(`PRAGMA user_version = ${version}; COMMIT; VACUUM`);
    database.close();
    renameSync(temporaryPath, CONTENT_DATABASE_PATH);
  } finally {
    if (database.isOpen) database.close();
    rmSync(temporaryPath, { force: true });
  }
}

/** Builds the content database and its manifest if any input changed. Returns whether it did. */
export async function buildContentDatabase(): Promise<boolean> {
  const inputHash = hashInputs();
  if (isUpToDate(inputHash)) return false;

  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  // user_version is a signed 32-bit integer, and 0 is an empty database.
  const version = parseInt(inputHash.slice(0, 7), 16) + 1;
  await writeDatabase(version);
  writeFileSync(CONTENT_MANIFEST_PATH, JSON.stringify({ version, inputHash }));
  return true;
}
