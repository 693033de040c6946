import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import type { NamedVerseRange } from '@/lib/domain/sources/source';
import { useSetting } from '@/lib/hooks/use-store';
import { formatVerseRange } from '@/lib/i18n/sources';

import { getVerseHref } from './verse-href';

export function QuranLink({ range }: { range: NamedVerseRange }) {
  const [language] = useSetting('language');
  return (
    <Button
      variant="secondary"
      icon="book-outline"
      label={formatVerseRange(range, language)}
      onPress={() => router.navigate(getVerseHref({ surah: range.surah, verse: range.firstVerse }))}
    />
  );
}
