import { createHash } from 'node:crypto';

/** "Beautiful adhan" by Adam-synagda, CC0. */
export const PINNED_RECORDING = {
  url: 'https://commons.wikimedia.org/wiki/Special:Redirect/file/Beautiful_adhan.ogg',
  sha256: '35fe06b08fe80505c550c33fed8a783fa9901ddc81ac884958b4be048f5b2a79',
};

/** Wikimedia refuses requests with a generic User-Agent. */
const USER_AGENT = 'ProhorBuild/1.0 (prayer times app; downloads one adhan recording at build time)';
const TIMEOUT_MS = 120_000;

async function fetchFile(url: string): Promise<Buffer> {
  const response = await fetch(url, { headers: { 'User-Agent': USER_AGENT }, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

export async function downloadRecording(url: string, expectedSha256: string): Promise<Buffer> {
  const recording = await fetchFile(url).catch((error: Error) => {
    const reason = error.cause instanceof Error ? error.cause.message : error.message;
    throw new Error(
      `Could not download ${url}: ${reason}.\nRetry, or pass a local file: npm run adhan -- --file <recording.ogg>`,
    );
  });
  const actualSha256 = createHash('sha256').update(recording).digest('hex');
  if (actualSha256 !== expectedSha256.toLowerCase()) {
    throw new Error(`SHA-256 mismatch for ${url}: expected ${expectedSha256}, received ${actualSha256}.`);
  }
  return recording;
}
