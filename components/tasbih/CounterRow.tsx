import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TasbihCounter } from '@/lib/domain/tasbih/counter';
import { mergeClasses } from '@/lib/theme/merge-classes';

interface CounterRowProps {
  counter: TasbihCounter;
  isActive: boolean;
  onPress: () => void;
  /** Icon buttons, shown beside the text, or under it if the text needs the width. */
  children?: ReactNode;
}

export function CounterRow({ counter, isActive, onPress, children }: CounterRowProps) {
  const { t } = useTranslation();
  return (
    <View
      className={mergeClasses(
        'flex-row flex-wrap items-center justify-end border-b border-line pr-1',
        isActive ? 'bg-brand-tint' : 'bg-card',
      )}
    >
      <Touchable role="button" testID="counter-row" onPress={onPress} className="max-w-full grow py-2.5 pl-4 pr-1">
        <Text variant="large" weight="semibold">
          {counter.name ?? t('tasbih.unnamed')}
        </Text>
        <Text tone="muted">{t('tasbih.summary', { total: counter.count, target: counter.target })}</Text>
        {isActive && <Pill tone="brand" icon="checkmark" label={t('tasbih.active')} className="mt-1 self-start" />}
      </Touchable>
      <View className="flex-row">{children}</View>
    </View>
  );
}
