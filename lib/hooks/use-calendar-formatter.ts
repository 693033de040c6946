import { useMemo } from 'react';

import { createCalendarFormatter } from '@/lib/i18n/calendar-formatter';

import { useFormatter } from './use-formatter';

export function useCalendarFormatter() {
  const formatter = useFormatter();
  return useMemo(() => createCalendarFormatter(formatter), [formatter]);
}
