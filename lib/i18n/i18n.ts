import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_SETTINGS } from '@/lib/domain/settings/settings';
import { localizeDigits } from '@/lib/domain/text/digits';
import type { Language } from '@/lib/domain/text/language';

import { bn } from './locales/bn';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Writes every interpolated number in the language's digits. Interpolated strings, such as users' text, are kept. */
const digitFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, _format, language) =>
    typeof value === 'number' ? localizeDigits(value, language as Language) : value,
};

export const i18n = createInstance();

i18n
  .use(digitFormatter)
  .use(initReactI18next)
  .init({
    lng: DEFAULT_SETTINGS.language,
    resources: { bn: { translation: bn }, en: { translation: en } },
    initAsync: false,
    interpolation: { alwaysFormat: true, escapeValue: false },
  });
