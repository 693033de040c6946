/** Puts a no-break space before each end-of-verse sign (U+06DD), so that no line starts with a verse number. */
export function attachVerseNumbers(arabic: string): string {
  return arabic.replaceAll(' \u06DD', '\u00A0\u06DD');
}
