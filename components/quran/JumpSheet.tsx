import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { parseVerseNumber } from '@/lib/domain/quran/verse-number';

interface JumpSheetProps {
  verseCount: number;
  onJump: (verse: number) => void;
  onClose: () => void;
}

export function JumpSheet({ verseCount, onJump, onClose }: JumpSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const verse = parseVerseNumber(text, verseCount);

  function submitVerse(): void {
    setIsSubmitted(true);
    if (verse === null) return;
    onJump(verse);
    onClose();
  }

  return (
    <Sheet
      title={t('quran.goToVerse')}
      onClose={onClose}
      footer={<Button label={t('quran.go')} onPress={submitVerse} />}
    >
      <TextField
        autoFocus
        label={t('quran.verseNumber', { verseCount })}
        inputMode="numeric"
        enterKeyHint="go"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitVerse}
        error={isSubmitted && verse === null ? t('quran.invalidVerseNumber', { verseCount }) : undefined}
      />
    </Sheet>
  );
}
