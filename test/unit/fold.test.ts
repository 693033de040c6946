import * as fc from 'fast-check';

import { foldText } from '@/lib/domain/search/fold';

test.each([
  ['Latin case', 'CHITTAGONG', 'chittagong'],
  ['accents', 'São Paulo', 'sao paulo'],
  ['letters without a decomposition', 'Tromsø Łódź Gießen', 'tromso lodz giessen'],
  ['the Turkish i', 'İstanbul Iğdır', 'istanbul igdir'],
  ['Bangla digits', '৩৬', '36'],
  ['punctuation and spacing', '  Al-Baqarah,\t2:255। ', 'al baqarah 2 255'],
  ['SQL wildcards and quotes', `%_"'`, ''],
])('normalises %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each(["'", '‘', '’', 'ʼ', '`'])('removes the apostrophe %s without splitting the word', (apostrophe) => {
  expect(foldText(`দু${apostrophe}আ`)).toBe('দুআ');
});

test.each([
  ['য়', '\u09DF', '\u09AF\u09BC'],
  ['ড়', '\u09DC', '\u09A1\u09BC'],
  ['ঢ়', '\u09DD', '\u09A2\u09BC'],
  ['o-kar', 'র\u09CB', 'র\u09C7\u09BE'],
  ['reversed o-kar', 'র\u09CB', 'র\u09BE\u09C7'],
  ['khanda ta', '\u09CE', '\u09A4\u09CD\u200D'],
  ['আ', '\u0986', '\u0985\u09BE'],
])('merges the encodings of %s', (_, first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test.each([
  ['নামায', 'নামাজ'],
  ['মাগরীব', 'মাগরিব'],
  ['সূরা', 'সুরা'],
  ['আছর', 'আসর'],
  ['চাশত', 'চাসত'],
  ['ঋণ', 'ঋন'],
  ['ইশরাক্ব', 'ইশরাক'],
  ['চাঁদপুর', 'চাদপুর'],
  ['সাহ\u09CD\u200Cরি', 'সাহরি'],
  ['আল্লাহ\u09CD', 'আল্লাহ'],
])('merges the spellings %s and %s', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test.each([
  ['রোজা', 'রাজা'],
  ['আয়', 'আজ'],
])('keeps %s distinct from %s', (first, second) => {
  expect(foldText(first)).not.toBe(foldText(second));
});

test.each([
  ['بِسۡمِ ٱللَّهِ', 'بسم الله'],
  ['ٱلرَّحۡمَٰنِ', 'الرحمن'],
  ['ٱلۡعَٰلَمِينَ', 'العالمين'],
  ['ٱلصَّلَوٰةَ', 'الصلاة'],
  ['ٱلسَّمَٰوَٰتِ', 'السماوات'],
  ['ءَامَنُواْ', 'آمنوا'],
  ['إِيَّاكَ', 'اياك'],
  ['مُوسَىٰ', 'موسى'],
])('merges Uthmani %s with typed %s', (uthmani, typed) => {
  expect(foldText(uthmani)).toBe(foldText(typed));
});

test('any input gives words separated by single spaces', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    expect(foldText(text)).not.toMatch(/^ | $| {2}|[^\p{L}\p{M}\p{N} ]/u);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
