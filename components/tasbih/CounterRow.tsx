import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import type { TasbihCounter } from '@/lib/domain/tasbih/counter';
import { mergeClasses } from '@/lib/theme/merge-classes';

interface CounterRowProps {
  counter: TasbihCounter;
  isActive: boolean;
  onPress: () => void;
  /** Icon buttons, shown beside the row. */
  children?: ReactNode;
}

export function CounterRow({ counter, isActive, onPress, children }: CounterRowProps) {
  const { t } = useTranslation();
  return (
    <View
      className={mergeClasses(
        'flex-row items-center border-b border-line pr-1',
        isActive ? 'bg-brand-tint' : 'bg-card',
      )}
    >
      <ListRow
        testID="counter-row"
        title={counter.name ?? t('tasbih.unnamed')}
        value={isActive ? t('tasbih.active') : undefined}
        description={t('tasbih.summary', { total: counter.count, target: counter.target })}
        trailing={null}
        onPress={onPress}
        className="flex-1 py-2.5 pr-1"
      />
      {children}
    </View>
  );
}
