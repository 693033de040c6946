import { applyErrata } from '@/scripts/data/quran/errata';

test('an erratum changes only the verses that it lists', () => {
  const translations = { '1:1': 'এং', '1:2': 'এং', '1:3': 'এং' };
  const errata = [{ verses: '1:1 1:3', find: 'এং', replace: 'এবং' }];
  expect(applyErrata(translations, errata)).toEqual({ '1:1': 'এবং', '1:2': 'এং', '1:3': 'এবং' });
});

test('find matches whole words only', () => {
  const errata = [{ verses: '1:1', find: 'এব', replace: 'এবং' }];
  expect(applyErrata({ '1:1': 'এব এবাদত' }, errata)).toEqual({ '1:1': 'এবং এবাদত' });
});

test('find is literal text, not a pattern', () => {
  const errata = [{ verses: '1:1', find: 'দু?জন', replace: 'দু’জন' }];
  expect(applyErrata({ '1:1': 'দু?জন দুজন' }, errata)).toEqual({ '1:1': 'দু’জন দুজন' });
});

test('find matches either Unicode form of a letter', () => {
  const errata = [{ verses: '1:1', find: 'হ\u09DF', replace: 'হবে' }];
  expect(applyErrata({ '1:1': 'হ\u09AF\u09BC' }, errata)).toEqual({ '1:1': 'হবে' });
});

test('an empty find appends the final mark', () => {
  expect(applyErrata({ '1:1': 'কেন' }, [{ verses: '1:1', find: '', replace: '?' }])).toEqual({ '1:1': 'কেন?' });
});

test('a stale erratum throws with its row and verse', () => {
  const errata = [{ verses: '1:1 1:2', find: 'এং', replace: 'এবং' }];
  expect(() => applyErrata({ '1:1': 'এং', '1:2': 'এবং' }, errata)).toThrow(/row 2: .+ no longer applies to 1:2/);
});

test('a final mark is stale when the verse already ends with one', () => {
  const errata = [{ verses: '1:1', find: '', replace: '?' }];
  expect(() => applyErrata({ '1:1': 'কেন?' }, errata)).toThrow('no longer applies to 1:1');
});

test('an erratum for an unknown verse throws', () => {
  const errata = [{ verses: '1:8', find: 'এং', replace: 'এবং' }];
  expect(() => applyErrata({ '1:1': 'এং' }, errata)).toThrow('verse "1:8" does not exist');
});
