import { isValidAndroidAssetName } from 'expo/config-plugins';
import path from 'node:path';

import type { SoundFile } from './native-project';
import type { Platform } from './platform';
import { getDurationSeconds } from '../sounds/audio';
import { decodeWav } from '../sounds/wav';

/** At or above this duration, iOS plays its default sound instead. */
const IOS_DURATION_LIMIT_SECONDS = 30;

function validateAndroidSound({ fileName }: SoundFile): string[] {
  return isValidAndroidAssetName(path.parse(fileName).name) ? [] : [`Sound ${fileName} has an invalid resource name.`];
}

function validateIosSound({ fileName, content }: SoundFile): string[] {
  const audio = decodeWav(content);
  if (!audio) return [`Sound ${fileName} is not a 16-bit mono PCM WAV file.`];
  const durationSeconds = getDurationSeconds(audio);
  if (durationSeconds < IOS_DURATION_LIMIT_SECONDS) return [];
  return [
    `Sound ${fileName} is ${durationSeconds.toFixed(1)} s long; it must be under ${IOS_DURATION_LIMIT_SECONDS} s.`,
  ];
}

export function validateSounds(platform: Platform, soundFiles: SoundFile[], expectedFileNames: string[]): string[] {
  const fileNames = soundFiles.map((soundFile) => soundFile.fileName);
  return [
    ...expectedFileNames.filter((name) => !fileNames.includes(name)).map((name) => `Missing sound ${name}.`),
    ...fileNames.filter((name) => !expectedFileNames.includes(name)).map((name) => `Unexpected sound ${name}.`),
    ...soundFiles.flatMap(platform === 'ios' ? validateIosSound : validateAndroidSound),
  ];
}
