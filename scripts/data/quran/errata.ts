export const ERRATA_FILE = 'quran/errata.csv';

/** A row of `ERRATA_FILE`. docs/quran-text.md describes the format. */
export interface Erratum {
  /** Verse keys separated by spaces. */
  verses: string;
  /** Whole words to replace. When empty, `replace` is appended as the verse's final mark. */
  find: string;
  replace: string;
}

const FINAL_MARK_PATTERN = /[।,;?!-]$/;
const BANGLA_LETTER = '[\\u0981-\\u09E3]';

function createWholeWordPattern(text: string): RegExp {
  const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`(?<!${BANGLA_LETTER})${escapedText}(?!${BANGLA_LETTER})`, 'g');
}

function correctText(text: string, { find, replace }: Erratum): string {
  if (find === '') return FINAL_MARK_PATTERN.test(text) ? text : text + replace;
  return text.replace(createWholeWordPattern(find.normalize('NFC')), () => replace.normalize('NFC'));
}

/**
 * Applies `errata` in order to the NFC form of `translations`, which is keyed by `formatVerseKey`.
 * Throws when an erratum leaves one of its verses unchanged.
 */
export function applyErrata(translations: Record<string, string>, errata: Erratum[]): Record<string, string> {
  const corrected = Object.fromEntries(Object.entries(translations).map(([key, text]) => [key, text.normalize('NFC')]));

  errata.forEach((erratum, index) => {
    const location = `${ERRATA_FILE}, row ${index + 2}`; // The header is row 1.
    for (const key of erratum.verses.split(' ')) {
      if (!Object.hasOwn(corrected, key)) throw new Error(`${location}: verse "${key}" does not exist.`);
      const text = correctText(corrected[key], erratum);
      if (text === corrected[key]) {
        throw new Error(
          `${location}: find "${erratum.find}", replace "${erratum.replace}" no longer applies to ${key}: ${text}`,
        );
      }
      corrected[key] = text;
    }
  });
  return corrected;
}
