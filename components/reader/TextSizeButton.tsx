import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DoneSheet } from '@/components/ui/DoneSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Stepper } from '@/components/ui/Stepper';
import { READER_SCALE_RANGE } from '@/lib/domain/settings/settings';
import { useSetting } from '@/lib/hooks/use-store';

import { ArabicText, ReaderText } from './ReaderText';

const ARABIC_SAMPLE = 'سُبْحَانَ اللَّهِ';

export function TextSizeButton() {
  const { t } = useTranslation();
  const [percent, setPercent] = useSetting('readerScalePercent');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('reader.textSize');
  return (
    <>
      <IconButton icon="text-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DoneSheet title={label} onClose={() => setIsOpen(false)}>
          <ArabicText isCentered>{ARABIC_SAMPLE}</ArabicText>
          <ReaderText className="text-center">{t('reader.sample')}</ReaderText>
          <Stepper
            label={label}
            value={percent}
            valueText={t('reader.percent', { percent })}
            range={READER_SCALE_RANGE}
            step={20}
            onChange={setPercent}
          />
        </DoneSheet>
      )}
    </>
  );
}
