import { type IntegerRange, isInRange } from '../integer-range';
import type { Language } from './language';

const BANGLA_DIGITS = '০১২৩৪৫৬৭৮৯';
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

function replaceLatinDigits(text: string, digits: string): string {
  return text.replace(/[0-9]/g, (digit) => digits[Number(digit)]);
}

export function localizeDigits(value: string | number, language: Language): string {
  const text = String(value);
  return language === 'bn' ? replaceLatinDigits(text, BANGLA_DIGITS) : text;
}

export function toArabicDigits(value: number): string {
  return replaceLatinDigits(String(value), ARABIC_DIGITS);
}

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function toLatinDigits(text: string): string {
  return text.replace(/[০-৯]/g, (digit) => String(BANGLA_DIGITS.indexOf(digit)));
}

/** Parses Bangla or Latin digits, with optional thousands commas. Returns null for any other text. */
export function parseWholeNumber(text: string): number | null {
  const digits = toLatinDigits(text).trim();
  return /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})$/.test(digits) ? Number(digits.replaceAll(',', '')) : null;
}

export function parseWholeNumberInRange(text: string, range: IntegerRange): number | null {
  const value = parseWholeNumber(text);
  return value !== null && isInRange(value, range) ? value : null;
}
