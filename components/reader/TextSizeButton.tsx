import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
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
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton icon="text-outline" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={closeSheet} footer={<Button label={t('common.done')} onPress={closeSheet} />}>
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
        </Sheet>
      )}
    </>
  );
}
