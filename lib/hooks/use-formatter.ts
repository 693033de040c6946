import { useMemo } from 'react';

import { createFormatter, type Formatter } from '@/lib/i18n/formatter';

import { useAppSelector } from './use-store';

/** Formats in the user's language and the place's time zone. */
export function useFormatter(): Formatter {
  const language = useAppSelector((state) => state.settings.language);
  // Onboarding has no place yet, and shows no time.
  const tz = useAppSelector((state) => state.places.current?.tz ?? 'UTC');
  return useMemo(() => createFormatter(language, tz), [language, tz]);
}
