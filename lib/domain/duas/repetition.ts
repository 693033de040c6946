import type { DuaPart } from './dua';

/** Lower counts, such as the common three, are easy to keep without a counter. */
const MIN_TASBIH_REPEAT_COUNT = 7;

export function needsTasbih({ repeatCount }: DuaPart): boolean {
  return repeatCount >= MIN_TASBIH_REPEAT_COUNT;
}
