import { router } from 'expo-router';
import { Fragment } from 'react';

import { getVerseHref } from '@/components/reader/verse-href';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createSearchExcerpt } from '@/lib/domain/quran/excerpt';
import type { Surah } from '@/lib/domain/quran/surah';
import type { Verse } from '@/lib/domain/quran/verse';
import { useSetting } from '@/lib/hooks/use-store';
import { formatVerseTitle } from '@/lib/i18n/verses';

interface VerseResultCardProps {
  surah: Surah;
  verse: Verse;
  queryText: string;
}

export function VerseResultCard({ surah, verse, queryText }: VerseResultCardProps) {
  const [language] = useSetting('language');
  return (
    <Touchable
      role="link"
      testID="verse-result"
      onPress={() => router.navigate(getVerseHref(verse))}
      className="gap-1 rounded-xl border border-line bg-card px-4 py-3 active:bg-pressed"
    >
      <Text weight="bold" tone="brand">
        {formatVerseTitle(surah, verse.verse, language)}
      </Text>
      <Text variant="large">
        {createSearchExcerpt(verse.bangla, queryText).map(({ text, isMatch }, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {isMatch ? (
              <Text variant="large" weight="bold" tone="accent">
                {text}
              </Text>
            ) : (
              text
            )}
          </Fragment>
        ))}
      </Text>
    </Touchable>
  );
}
