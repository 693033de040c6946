import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_ROOT } from '@/scripts/paths';
import { getDurationSeconds } from '@/scripts/sounds/audio';
import { decodeWav } from '@/scripts/sounds/wav';

/** A generated 440 Hz stereo tone of 32 s, silent from 17.3 s to 18.2 s. */
const TONE_PATH = path.join(PROJECT_ROOT, 'test/fixtures/tone.ogg');
const TONE = readFileSync(TONE_PATH);

let outputDirectory: string;
let requests: IncomingMessage[];
let serverResponse: { status: number; body: Buffer };

const server = createServer((request, response) => {
  requests.push(request);
  if (request.url === '/redirect') response.writeHead(302, { Location: '/tone.ogg' }).end();
  else response.writeHead(serverResponse.status).end(serverResponse.body);
});

/** Always overrides --url with the loopback server, so that no test can start the pinned download. */
function runAdhanScript(...args: string[]) {
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/redirect`;
  const sha256 = createHash('sha256').update(serverResponse.body).digest('hex');
  const options = ['--url', url, '--sha256', sha256, '--output-directory', outputDirectory, ...args];
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/adhan.ts', ...options], {
    cwd: PROJECT_ROOT,
  });
}

function readOutput(fileName: string): Buffer {
  return readFileSync(path.join(outputDirectory, fileName));
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));
beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'prohor-adhan-'));
  requests = [];
  serverResponse = { status: 200, body: TONE };
});
afterEach(() => rmSync(outputDirectory, { recursive: true }));

test('writes the download unchanged for Android', async () => {
  await runAdhanScript();
  expect(readOutput('adhan.ogg').equals(TONE)).toBe(true);
});

test('writes an iOS clip that ends in the pause', async () => {
  await runAdhanScript();
  const durationSeconds = getDurationSeconds(decodeWav(readOutput('adhan_clip.wav'))!);
  expect(durationSeconds).toBeGreaterThan(17.3);
  expect(durationSeconds).toBeLessThan(18.2);
});

test('sends a descriptive User-Agent', async () => {
  await runAdhanScript();
  expect(requests[0].headers['user-agent']).toContain('Prohor');
});

test('skips the download when both files exist', async () => {
  await runAdhanScript('--file', TONE_PATH);
  await runAdhanScript();
  expect(requests).toHaveLength(0);
});

test('--file replaces the existing files', async () => {
  writeFileSync(path.join(outputDirectory, 'adhan.ogg'), 'previous');
  writeFileSync(path.join(outputDirectory, 'adhan_clip.wav'), 'previous');
  await runAdhanScript('--file', TONE_PATH);
  expect(readOutput('adhan.ogg').equals(TONE)).toBe(true);
});

test('reports a missing --file', async () => {
  await expect(runAdhanScript('--file', path.join(outputDirectory, 'missing.ogg'))).rejects.toThrow('does not exist');
});

test('writes nothing after a checksum mismatch', async () => {
  await expect(runAdhanScript('--sha256', '0'.repeat(64))).rejects.toThrow('SHA-256 mismatch');
  expect(readdirSync(outputDirectory)).toEqual([]);
});

test('reports the status of a failed download', async () => {
  serverResponse.status = 404;
  await expect(runAdhanScript()).rejects.toThrow('HTTP 404');
});

test('rejects a file that is not Ogg Vorbis', async () => {
  serverResponse.body = Buffer.from('<html></html>');
  await expect(runAdhanScript()).rejects.toThrow('not an Ogg Vorbis file');
});

test('rejects a truncated recording', async () => {
  serverResponse.body = TONE.subarray(0, 20_000);
  await expect(runAdhanScript()).rejects.toThrow('truncated');
});
