import { useMemo } from 'react';

import { createFastingFormatter } from '@/lib/i18n/fasting-formatter';

import { useFormatter } from './use-formatter';
import { useTimetable } from './use-timetable';

export function useFastingFormatter() {
  const formatter = useFormatter();
  const timetable = useTimetable();
  return useMemo(() => createFastingFormatter(formatter, timetable), [formatter, timetable]);
}
