import { parseQuranReference } from '@/lib/domain/quran/reference';
import { foldText } from '@/lib/domain/search/fold';
import { getQuranArabic } from '@/scripts/data/quran/quran-arabic';

describe('parseQuranReference', () => {
  test.each([
    ['2:255', { surah: 2, firstVerse: 255, lastVerse: 255, words: null }],
    ['2:285-286', { surah: 2, firstVerse: 285, lastVerse: 286, words: null }],
    ['25:65:3-66:4', { surah: 25, firstVerse: 65, lastVerse: 66, words: { first: 3, last: 4 } }],
  ])('parses %s', (text, expected) => {
    expect(parseQuranReference(text)).toEqual(expected);
  });

  test.each(['', '2', '0:1', '2:0', '2:5-4', '2:127:8', '2:127:9-127:8', '2:286-3:1'])('rejects %j', (text) => {
    expect(parseQuranReference(text)).toBeNull();
  });
});

describe('getQuranArabic', () => {
  test('returns a single verse without a verse number', () => {
    expect(foldText(getQuranArabic('112:1'))).toBe(foldText('قل هو الله أحد'));
  });

  test('includes both bounds of a word range', () => {
    expect(foldText(getQuranArabic('2:127:8-127:10'))).toBe(foldText('ربنا تقبل منا'));
  });

  test('numbers each verse ending of a passage', () => {
    expect(getQuranArabic('112:1-2')).toBe(
      `${getQuranArabic('112:1')}\u00A0\u06DD١ ${getQuranArabic('112:2')}\u00A0\u06DD٢`,
    );
  });

  test('leaves a verse unnumbered when the range stops before its end', () => {
    expect(getQuranArabic('112:1:4-2:1')).toBe(
      `${getQuranArabic('112:1:4-1:4')}\u00A0\u06DD١ ${getQuranArabic('112:2:1-2:1')}`,
    );
  });

  test('omits the hizb quarter ornament', () => {
    expect(getQuranArabic('2:26')).not.toContain('\u06DE');
  });

  test.each([
    ['115:1', 'does not exist: the Quran has 114 surahs'],
    ['1:7-8', 'does not exist: surah 1 has 7 verses'],
    ['112:1:1-1:5', 'does not exist: 112:1 has 4 words'],
    ['112:1:5-2:1', 'does not exist: 112:1 has 4 words'],
    ['2.255', 'is malformed'],
  ])('throws for %s', (reference, expected) => {
    expect(() => getQuranArabic(reference)).toThrow(`Quran reference "${reference}" ${expected}`);
  });
});
