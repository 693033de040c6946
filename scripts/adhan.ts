import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runScript } from './run-script';
import { createAdhanClip } from './sounds/adhan-clip';
import { downloadRecording, PINNED_RECORDING } from './sounds/adhan-download';
import { getDurationSeconds } from './sounds/audio';
import { decodeOggVorbis } from './sounds/ogg-vorbis';
import { ADHAN_FILE_NAMES, hasAdhanFiles, SOUNDS_DIRECTORY } from './sounds/sound-files';
import { encodeWav } from './sounds/wav';

const OPTIONS = {
  file: { type: 'string' },
  url: { type: 'string', default: PINNED_RECORDING.url },
  sha256: { type: 'string', default: PINNED_RECORDING.sha256 },
  'output-directory': { type: 'string', default: SOUNDS_DIRECTORY },
} as const;

function readRecording(filePath: string): Buffer {
  if (!existsSync(filePath)) throw new Error(`--file "${filePath}" does not exist.`);
  return readFileSync(filePath);
}

async function writeAdhanFiles(recording: Buffer, outputDirectory: string): Promise<void> {
  const audio = await decodeOggVorbis(recording);
  const clip = createAdhanClip(audio);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, ADHAN_FILE_NAMES.android), recording);
  writeFileSync(path.join(outputDirectory, ADHAN_FILE_NAMES.ios), encodeWav(clip));
  console.log(`Wrote ${ADHAN_FILE_NAMES.android} (${getDurationSeconds(audio).toFixed(1)} s) for Android.`);
  console.log(`Wrote ${ADHAN_FILE_NAMES.ios} (${getDurationSeconds(clip).toFixed(1)} s) for iOS.`);
}

runScript(async () => {
  const { file, url, sha256, 'output-directory': outputDirectory } = parseArgs({ options: OPTIONS }).values;
  if (file !== undefined) {
    await writeAdhanFiles(readRecording(file), outputDirectory);
  } else if (hasAdhanFiles(outputDirectory)) {
    console.log(`Skipped the download: the adhan files are already in ${outputDirectory}.`);
  } else {
    await writeAdhanFiles(await downloadRecording(url, sha256), outputDirectory);
  }
});
