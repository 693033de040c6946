import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Dua, DuaPart } from '@/lib/domain/duas/dua';
import { attachVerseNumbers } from '@/lib/domain/duas/line-breaks';
import { useSetting } from '@/lib/hooks/use-store';

import { ArabicPanel } from './ArabicPanel';
import { ReaderNote } from './ReaderNote';
import { ReaderText } from './ReaderText';
import { SourceList } from './SourceList';

const TEXT_FIELDS = ['pronunciation', 'meaning'] as const;

function DuaPartView({ part, action }: { part: DuaPart; action: ReactNode }) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  const isRepeated = part.repeatCount > 1;
  return (
    <View className="gap-3">
      {(part.label !== null || isRepeated) && (
        <View className="flex-row flex-wrap gap-2">
          {part.label && <Pill tone="brand" label={part.label[language]} />}
          {isRepeated && <Pill tone="accent" label={t('reader.repeatCount', { times: part.repeatCount })} />}
        </View>
      )}
      <ArabicPanel text={attachVerseNumbers(part.arabic)} />
      {TEXT_FIELDS.map((field) => (
        <View key={field}>
          <Text variant="caption" weight="bold" tone="brand">
            {t(`reader.${field}`)}
          </Text>
          <ReaderText>{part[field]}</ReaderText>
        </View>
      ))}
      {action}
    </View>
  );
}

interface DuaViewProps {
  dua: Dua;
  renderPartAction?: (part: DuaPart) => ReactNode;
}

/** A dua's Arabic, pronunciation, meaning, note and sources. The caller supplies the title and the card. */
export function DuaView({ dua, renderPartAction }: DuaViewProps) {
  const { t } = useTranslation();
  const [language] = useSetting('language');
  return (
    <View className="gap-4">
      {dua.kind !== 'dua' && <Pill tone="accent" label={t(`reader.kinds.${dua.kind}`)} className="self-start" />}
      {dua.parts.map((part, index) => (
        <DuaPartView key={index} part={part} action={renderPartAction?.(part)} />
      ))}
      {dua.note && <ReaderNote text={dua.note[language]} />}
      <SourceList sources={dua.sources} />
    </View>
  );
}
