import { toPhoneticKey } from '@/lib/domain/search/phonetic';

const SPELLINGS = {
  ঘুমানোর: ['ghumanor', 'gumanor'],
  'ঘুম থেকে ওঠার': ['ghum theke uthar'],
  সফরের: ['soforer', 'safarer'],
  'রোযার নিয়্যত': ['rojar niyot', 'rozar niot', 'রোজার নিয়ত'],
  ইয়াছিন: ['yasin', 'yaseen'],
  'চাশতের নামায': ['chaster namaj', 'chashter namaz', 'চাস্তের নামাজ'],
  দোয়া: ['dua', 'doa', 'dowa', 'doya', "দু'আ", 'দুয়া'],
  ইফতারের: ['iftarer'],
  'ঋণ মুক্তি': ['rin mukti'],
  'আয়াতুল কুরসী': ['ayatul kursi'],
  ফজর: ['fajr', 'fojor', 'fozor'],
  জোহর: ['johor', 'zuhr'],
  এশা: ['isha', 'esha'],
  ইশরাক: ['ishraq', 'এশরাক'],
  ওয়াক্ত: ['waqt', 'wakto'],
  অজু: ['oju', 'ওযূ'],
  কুরআন: ['quran', 'কোরান'],
  বাকারা: ['baqarah'],
  সময়সূচি: ['somoysuchi'],
};

describe.each(Object.entries(SPELLINGS))('%s', (banglaText, spellings) => {
  test.each(spellings)('has the key of %s', (spelling) => {
    expect(toPhoneticKey(spelling)).toBe(toPhoneticKey(banglaText));
  });
});

test.each([
  ['dua', 'duha'],
  ['ঘুম', 'ঘর'],
  ['ঋণ', 'রান'],
])('keeps %s distinct from %s', (first, second) => {
  expect(toPhoneticKey(first)).not.toBe(toPhoneticKey(second));
});

test('the key of a stem is a prefix of the key of its inflection', () => {
  expect(toPhoneticKey('সফরের').startsWith(toPhoneticKey('sofor'))).toBe(true);
});

test('keeps repeated digits', () => {
  expect(toPhoneticKey('১১২')).toBe('112');
});
