import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { TasbihCounter } from '@/lib/domain/tasbih/counter';
import { useTasbihActions } from '@/lib/hooks/use-tasbih';

import { NameSheet } from './NameSheet';

export function CounterActions({ counter }: { counter: TasbihCounter }) {
  const { t } = useTranslation();
  const { resetCount } = useTasbihActions();
  const [openSheet, setOpenSheet] = useState<'reset' | 'name' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function confirmReset(): void {
    resetCount();
    closeSheet();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        icon="refresh-outline"
        label={t('tasbih.reset')}
        disabled={counter.count === 0}
        onPress={() => setOpenSheet('reset')}
        className="grow px-2"
      />
      <Button
        variant="secondary"
        icon={counter.name === null ? 'save-outline' : 'create-outline'}
        label={t(counter.name === null ? 'tasbih.save' : 'tasbih.rename')}
        onPress={() => setOpenSheet('name')}
        className="grow px-2"
      />
      {openSheet === 'name' && <NameSheet counter={counter} onClose={closeSheet} />}
      {openSheet === 'reset' && (
        <ConfirmSheet
          title={t('tasbih.resetTitle')}
          message={t('tasbih.resetMessage', { total: counter.count })}
          confirmLabel={t('tasbih.reset')}
          onConfirm={confirmReset}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}
