import { View } from 'react-native';

import { ReaderText } from '@/components/reader/ReaderText';
import { localizeDigits } from '@/lib/domain/text/digits';
import type { Language } from '@/lib/domain/text/language';

function ItemList({ items, getMarker }: { items: string[]; getMarker: (index: number) => string }) {
  return (
    <View role="list" className="gap-2.5">
      {items.map((item, index) => (
        <View key={index} accessible role="listitem" className="flex-row gap-2">
          <ReaderText weight="bold" tone="brand" className="shrink-0">
            {getMarker(index)}
          </ReaderText>
          <ReaderText className="flex-1">{item}</ReaderText>
        </View>
      ))}
    </View>
  );
}

export function BulletList({ items }: { items: string[] }) {
  return <ItemList items={items} getMarker={() => '•'} />;
}

export function StepList({ items, language }: { items: string[]; language: Language }) {
  return <ItemList items={items} getMarker={(index) => `${localizeDigits(index + 1, language)}.`} />;
}
