import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { TEXT_SIZES } from './typography';

const mergeTailwindClasses = extendTailwindMerge({
  extend: { classGroups: { 'font-size': [{ text: Object.keys(TEXT_SIZES) }] } },
});

/** Joins class lists. Of two conflicting Tailwind classes, the later wins. */
export function mergeClasses(...classLists: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classLists));
}
