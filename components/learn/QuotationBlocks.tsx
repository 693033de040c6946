import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArabicPanel } from '@/components/reader/ArabicPanel';
import { DuaView } from '@/components/reader/DuaView';
import { QuranLink } from '@/components/reader/QuranLink';
import { ReaderText } from '@/components/reader/ReaderText';
import { TasbihLink } from '@/components/reader/TasbihLink';
import { Text } from '@/components/ui/Text';
import type { Dua } from '@/lib/domain/duas/dua';
import type { Verse } from '@/lib/domain/quran/verse';
import type { NamedVerseRange, Source } from '@/lib/domain/sources/source';
import { useSetting } from '@/lib/hooks/use-store';
import { formatSource } from '@/lib/i18n/sources';

function QuotationFrame({ title, testID, children }: { title: string; testID?: string; children: ReactNode }) {
  return (
    <View testID={testID} className="-mx-2 overflow-hidden rounded-xl border border-brand-line">
      <Text
        role="heading"
        aria-level={4}
        variant="large"
        weight="bold"
        tone="brand"
        className="bg-brand-tint px-3 py-2"
      >
        {title}
      </Text>
      <View className="gap-3 p-3">{children}</View>
    </View>
  );
}

/** Omits `dua.usage`: the article sets the occasion, and the usage may describe a different one. */
export function DuaBlock({ dua }: { dua: Dua }) {
  const [language] = useSetting('language');
  const title = dua.title[language];
  return (
    <QuotationFrame title={title} testID={`dua-block-${dua.id}`}>
      <DuaView dua={dua} renderPartAction={(part) => <TasbihLink dua={dua} part={part} />} />
    </QuotationFrame>
  );
}

export function VerseBlock({ range, verses }: { range: NamedVerseRange; verses: Verse[] }) {
  const { t } = useTranslation();
  return (
    <QuotationFrame title={t('learn.fromQuran')}>
      {verses.map(({ verse, arabic, bangla }) => (
        <View key={verse} className="gap-3">
          <ArabicPanel text={arabic} />
          <ReaderText>{bangla}</ReaderText>
        </View>
      ))}
      <QuranLink range={range} />
    </QuotationFrame>
  );
}

export function NarrationBlock({ text, sources }: { text: string; sources: Source[] }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  return (
    <View className="gap-1 border-l-[3px] border-brand-line pl-3">
      <Text variant="caption" weight="bold" tone="brand">
        {t('learn.narration')}
      </Text>
      <ReaderText>{text}</ReaderText>
      <ReaderText variant="body" tone="muted">
        {sources.map((source) => formatSource(source, language)).join('\n')}
      </ReaderText>
    </View>
  );
}
