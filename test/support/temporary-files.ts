import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'prohor-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** A path in a directory that is removed when the test file ends. */
export function getTemporaryPath(fileName) {
  return path.join(temporaryDirectory, fileName);
}
