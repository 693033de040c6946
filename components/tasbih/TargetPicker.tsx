import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { parseTarget, PRESET_TARGETS, TARGET_RANGE } from '@/lib/domain/tasbih/counter';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useTasbihActions } from '@/lib/hooks/use-tasbih';

import { InputSheet } from './InputSheet';

export function TargetPicker({ target }: { target: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { setTarget } = useTasbihActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = !PRESET_TARGETS.includes(target);

  return (
    <>
      <View role="radiogroup" aria-label={t('tasbih.target')} className="flex-row flex-wrap items-center gap-1.5">
        <Text weight="semibold" tone="muted" className="mr-1">
          {t('tasbih.target')}
        </Text>
        {PRESET_TARGETS.map((preset) => (
          <Chip
            key={preset}
            label={formatNumber(preset)}
            isSelected={preset === target}
            onPress={() => setTarget(preset)}
            className="grow px-2"
          />
        ))}
        <Chip
          label={t('tasbih.custom')}
          isSelected={isCustom}
          onPress={() => setIsSheetOpen(true)}
          className="grow px-2"
        />
      </View>
      {isSheetOpen && (
        <InputSheet
          title={t('tasbih.customTitle')}
          label={t('tasbih.targetLabel', TARGET_RANGE)}
          inputMode="numeric"
          initialText={isCustom ? formatNumber(target) : ''}
          parseText={parseTarget}
          errorMessage={t('tasbih.targetError', TARGET_RANGE)}
          onSubmit={setTarget}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
