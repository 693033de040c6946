import { localizeDigits, parseWholeNumber } from '@/lib/domain/text/digits';

test('Bangla text gets Bangla digits', () => {
  expect(localizeDigits('05:24', 'bn')).toBe('০৫:২৪');
});

test('English text keeps Latin digits', () => {
  expect(localizeDigits(1448, 'en')).toBe('1448');
});

test.each([
  ['33', 33],
  [' ৩৩ ', 33],
  ['১,০০০', 1000],
  ['007', 7],
])('parses %j as %i', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each(['', 'abc', '1.5', '1,5', '-3', '3 3'])('rejects %j', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});
