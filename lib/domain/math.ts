export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** `count` consecutive integers from `start`. */
export function createRange(start: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => start + index);
}
