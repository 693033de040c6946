import { i18n } from '@/lib/i18n/i18n';
import { bn } from '@/lib/i18n/locales/bn';
import { en } from '@/lib/i18n/locales/en';

function flattenEntries(value, key = '') {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenEntries(child, `${key}.${name}`));
}

function getPlaceholdersByKey(resources) {
  return Object.fromEntries(flattenEntries(resources).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

test('both languages have the same keys and placeholders', () => {
  // Bangla times have a day-part where English ones have AM or PM.
  expect(getPlaceholdersByKey(bn)).toEqual({ ...getPlaceholdersByKey(en), '.format.time': expect.any(Set) });
});

test('Bangla text has no Latin digits', () => {
  expect(flattenEntries(bn).filter(([, text]) => /[0-9]/.test(text))).toEqual([]);
});

test("a user's text is interpolated as it was typed", () => {
  const name = 'Set 1 <b> & {{name}} $t(common.appName)';
  expect(i18n.getFixedT('bn')('common.deleteItem', { name })).toBe(`${name} মুছুন`);
});
