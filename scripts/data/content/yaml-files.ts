import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { parseDocument } from 'yaml';

import { DATA_DIRECTORY } from '../../paths';
import { assertNoErrors } from '../assert-no-errors';
import { listFilePaths } from '../list-file-paths';

export interface YamlFile {
  /** Relative to `DATA_DIRECTORY`, with forward slashes. */
  path: string;
  text: string;
}

/** Reads every visible file under `directory`, sorted by path, so that a misnamed file fails validation. */
export function readYamlFiles(directory: string): YamlFile[] {
  return listFilePaths(path.join(DATA_DIRECTORY, directory))
    .filter((filePath) => !path.basename(filePath).startsWith('.'))
    .map((filePath) => ({
      path: path.relative(DATA_DIRECTORY, filePath).replaceAll(path.sep, '/'),
      text: readFileSync(filePath, 'utf8'),
    }));
}

function formatIssue(file: YamlFile, issue: v.BaseIssue<unknown>): string {
  return `${file.path}: ${v.getDotPath(issue) ?? 'root'}: ${issue.message}`;
}

/** Returns one output for each of `files`. Throws one error that lists the file and field of every issue. */
export function parseYamlFiles<Output>(files: YamlFile[], schema: v.GenericSchema<unknown, Output>): Output[] {
  const outputs: Output[] = [];
  const errors: string[] = [];
  for (const file of files) {
    const document = parseDocument(file.text);
    if (document.errors.length > 0) {
      errors.push(`${file.path}: ${document.errors[0].message}`);
      continue;
    }
    const result = v.safeParse(schema, document.toJS());
    if (result.success) outputs.push(result.output);
    else errors.push(...result.issues.map((issue) => formatIssue(file, issue)));
  }
  assertNoErrors(errors);
  return outputs;
}
