import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Para } from '@/lib/domain/quran/para';

import { JumpSheet } from './JumpSheet';
import { useReaderPadding } from './use-reader-padding';

interface PositionBarProps {
  para: Para | undefined;
  verse: number;
  verseCount: number;
  onJump: (verse: number) => void;
}

export function PositionBar({ para, verse, verseCount, onJump }: PositionBarProps) {
  const { t } = useTranslation();
  const { paddingHorizontal } = useReaderPadding();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View
      className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-line bg-inset"
      style={{ paddingHorizontal }}
    >
      <Text testID="reader-position" tone="muted">
        {para && `${t('quran.para', { number: para.number })} · `}
        {t('quran.versePosition', { verse, verseCount })}
      </Text>
      <Button
        variant="link"
        icon="keypad-outline"
        label={t('quran.goToVerse')}
        onPress={() => setIsSheetOpen(true)}
        className="px-0 py-0"
      />
      {isSheetOpen && <JumpSheet verseCount={verseCount} onJump={onJump} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
