import { openSync } from 'fontkit';

export function listMissingCharacters(fontModule: string, text: string): string[] {
  const font = openSync(require.resolve(fontModule));
  return [...new Set(text)].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
}
