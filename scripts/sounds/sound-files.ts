import { existsSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_DIRECTORY } from '../paths';

export const SOUNDS_DIRECTORY = path.join(GENERATED_DIRECTORY, 'sounds');
export const BEEP_FILE_NAME = 'beep.wav';
export const ADHAN_FILE_NAMES = { android: 'adhan.ogg', ios: 'adhan_clip.wav' };

export function hasAdhanFiles(directory: string): boolean {
  return Object.values(ADHAN_FILE_NAMES).every((fileName) => existsSync(path.join(directory, fileName)));
}
