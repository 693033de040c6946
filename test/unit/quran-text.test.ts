import { QuranValidator } from 'quran-validator';

import { formatVerseKey, type Verse } from '@/lib/domain/quran/verse';
import { applyReplacements, type Replacement } from '@/lib/domain/search/replacements';
import { getQuranArabic } from '@/scripts/data/quran/quran-arabic';

import { openBuiltContentDatabase } from '../stand-ins/node-database';
import { listMissingCharacters } from '../support/font-coverage';

const ARABIC_FONT = '@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf';
const BANGLA_FONT = '@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf';

/** Merges the two editions' notations. Letters, vowels, shaddas, sukuns and maddas are still compared. */
const NOTATION_REPLACEMENTS: Replacement[] = [
  [/[\s\u0640]/g, ''], // Spaces and tatweel.
  [/[\u06D6-\u06DB]/g, ''], // Pause marks, which are editorial.
  [/\u08F0|\u064E(?=\u06E2)/g, '\u064B'], // Fathatan: open, or a fatha with a small meem.
  [/\u08F1|\u064F(?=\u06E2)/g, '\u064C'], // Dammatan, likewise.
  [/\u08F2|\u0650(?=\u06E2|\u06ED)/g, '\u064D'], // Kasratan, likewise.
  [/\u064A\u0655/g, '\u0626'], // Hamza below yeh.
  [/\u0648\u0655/g, '\u0624'], // Hamza below waw.
  [/(?<=\u0670\u0654)\u0652/g, ''], // The hamza in 2:72, whose sukun our edition leaves unwritten.
  [/\u06E1/g, '\u0652'], // Sukun.
  [/\u0649/g, '\u064A'], // Dotless yeh.
  [/\u065C/g, '\u06EA'], // Imala, in 11:41.
  [/\u06EB/g, '\u06EC'], // Ishmam, in 12:11.
];

let verses: Verse[];

beforeAll(async () => {
  const database = openBuiltContentDatabase();
  verses = await database.getAllAsync('SELECT * FROM verses ORDER BY surah, verse', []);
  await database.closeAsync();
});

function listKeys(predicate: (verse: Verse) => boolean): string[] {
  return verses.filter(predicate).map(formatVerseKey);
}

function getTranslation(key: string): string {
  return verses.find((verse) => formatVerseKey(verse) === key).bangla;
}

function foldNotation(arabic: string): string {
  return applyReplacements(arabic, NOTATION_REPLACEMENTS);
}

test('the database holds 6,236 verses', () => {
  expect(verses).toHaveLength(6236);
});

describe('Arabic', () => {
  test('equals an independent text in every verse, notation aside', () => {
    const validator = new QuranValidator();
    const mismatches = listKeys(
      ({ surah, verse, arabic }) => foldNotation(arabic) !== foldNotation(validator.getVerse(surah, verse).text),
    );
    expect(mismatches).toEqual([]);
  });

  test('keeps no code point that only the source font draws correctly', () => {
    expect(listKeys(({ arabic }) => /\u0652|\u0656|\u0657|\u065E|\u06E4/.test(arabic))).toEqual([]);
  });

  test('Amiri Quran has every character', () => {
    expect(listMissingCharacters(ARABIC_FONT, verses.map(({ arabic }) => arabic).join(''))).toEqual([]);
  });

  test('Amiri Quran has the numbered verse endings of a passage', () => {
    expect(listMissingCharacters(ARABIC_FONT, getQuranArabic('37:1-10'))).toEqual([]);
  });
});

describe('sajda', () => {
  test('is wajib in the 14 verses of the Hanafi school', () => {
    expect(listKeys(({ sajda }) => sajda === 'wajib').join(' ')).toBe(
      '7:206 13:15 16:50 17:109 19:58 22:18 25:60 27:26 32:15 38:24 41:38 53:62 84:21 96:19',
    );
  });

  test('is disputed in 22:77 only', () => {
    expect(listKeys(({ sajda }) => sajda === 'disputed')).toEqual(['22:77']);
  });
});

describe('translation', () => {
  test('Noto Sans Bengali has every character', () => {
    expect(listMissingCharacters(BANGLA_FONT, verses.map(({ bangla }) => bangla).join(''))).toEqual([]);
  });

  test.each([
    ['a character that is neither Bangla nor punctuation', /[^\u0981-\u09CE ।,;?!‘’"()[\]-]/],
    ['a vowel sign without a consonant', /(?<![\u0995-\u09BC])[\u09BE-\u09CD]/],
    ['doubled punctuation', /[।,;?!] ?[।,;?!]/],
    ['an unclosed bracket', /\[[^\]]*$/],
    ['আত্ন for আত্ম', /[আা]ত্ন/],
  ])('no verse has %s', (_, pattern) => {
    expect(listKeys(({ bangla }) => pattern.test(bangla))).toEqual([]);
  });

  test.each([
    ['এ গাভী ভূকর্ষণ', '2:71'],
    ['প্রমাণিত সাক্ষ্যকে গোপন করে', '2:140'],
    ['অনন্তর তাঁরই দিকে তোমাদের প্রত্যাবর্তন', '6:60'],
    ['এ নির্দেশ দিয়েছেন, যেন তোমরা উপদেশ গ্রহণ কর', '6:152'],
    ['প্রস্তর বৃষ্টি বর্ষণ করলাম', '7:84'],
  ])('the shifted words "%s" are in %s only', (words, expected) => {
    expect(listKeys(({ bangla }) => bangla.includes(words.normalize('NFC')))).toEqual([expected]);
  });

  test('12:50 has the king’s order and the change of speaker, in brackets', () => {
    expect(getTranslation('12:50')).toMatch(/^বাদশাহ বললঃ \[তাকে আমার কাছে .+ তিনি বললেনঃ\] ফিরে যাও/);
  });

  test('a word with the wrong meaning is replaced in brackets', () => {
    expect(getTranslation('37:33')).toBe('তারা সবাই সেদিন [শাস্তিতে] শরীক হবে।');
  });

  test('a question ends with its mark', () => {
    expect(getTranslation('55:13')).toMatch(/\?$/);
  });
});
