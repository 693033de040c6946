export type Replacement = readonly [pattern: RegExp, substitute: string];

/** Applies `replacements` in order, each to the output of the one before. */
export function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  return replacements.reduce((result, [pattern, substitute]) => result.replace(pattern, substitute), text);
}
