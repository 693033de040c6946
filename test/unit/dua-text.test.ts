import { formatDuaText } from '@/lib/i18n/dua-text';

const PART = { label: null, arabic: 'بِسْمِ اللَّهِ', pronunciation: 'বিসমিল্লাহ।', meaning: 'আল্লাহর নামে।', repeatCount: 1 };
const DUA = {
  kind: 'dua',
  title: { bn: 'শিরোনাম', en: 'Title' },
  usage: { bn: 'একবার পড়ুন।', en: 'Once.' },
  parts: [PART],
  note: null,
  sources: [{ kind: 'hadith', book: 'abudawud', number: 12, grades: [{ grade: 'weak', by: 'albani' }] }],
};

test('shared text has the title, usage, words and graded source', () => {
  expect(formatDuaText(DUA, 'bn').split('\n\n')).toEqual([
    'শিরোনাম\nএকবার পড়ুন।',
    PART.arabic,
    'উচ্চারণ: বিসমিল্লাহ।',
    'অর্থ: আল্লাহর নামে।',
    'সূত্র: আবু দাউদ ১২ (আলবানি: দুর্বল)',
  ]);
});

test("a part's label and repeat count precede its Arabic", () => {
  const part = { ...PART, label: { en: 'In the morning' }, repeatCount: 3 };
  expect(formatDuaText({ ...DUA, parts: [part] }, 'en')).toContain(`In the morning, 3 times\n\n${PART.arabic}`);
});

test('a customary wording keeps its label', () => {
  expect(formatDuaText({ ...DUA, kind: 'customary' }, 'en')).toContain('Customary wording, not a hadith');
});

test('the note is included', () => {
  expect(formatDuaText({ ...DUA, note: { en: 'Scholars differ.' } }, 'en')).toContain('Scholars differ.');
});
