import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import type { TasbihCounter } from '@/lib/domain/tasbih/counter';
import { useTasbihActions } from '@/lib/hooks/use-tasbih';

import { CounterRow } from './CounterRow';
import { NameSheet } from './NameSheet';

interface CounterListProps {
  counters: TasbihCounter[];
  activeId: string;
  onSelect: (id: string) => void;
}

export function CounterList({ counters, activeId, onSelect }: CounterListProps) {
  const { t } = useTranslation();
  const { deleteCounter } = useTasbihActions();
  const [counterToRename, setCounterToRename] = useState<TasbihCounter | null>(null);
  const [counterToDelete, setCounterToDelete] = useState<TasbihCounter | null>(null);

  function confirmDelete(id: string): void {
    deleteCounter(id);
    setCounterToDelete(null);
  }

  function renderCounter({ item: counter }: { item: TasbihCounter }) {
    const { id, name } = counter;
    return (
      <CounterRow counter={counter} isActive={id === activeId} onPress={() => onSelect(id)}>
        {name !== null && (
          <>
            <IconButton
              icon="create-outline"
              tone="muted"
              label={t('tasbih.renameItem', { name })}
              onPress={() => setCounterToRename(counter)}
            />
            <IconButton
              icon="trash-outline"
              tone="muted"
              label={t('common.deleteItem', { name })}
              onPress={() => setCounterToDelete(counter)}
            />
          </>
        )}
      </CounterRow>
    );
  }

  return (
    <>
      <FlashList
        data={counters}
        keyExtractor={(counter) => counter.id}
        renderItem={renderCounter}
        ListEmptyComponent={
          <EmptyState icon="albums-outline" title={t('tasbih.emptyTitle')} message={t('tasbih.emptyMessage')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {counterToRename && <NameSheet counter={counterToRename} onClose={() => setCounterToRename(null)} />}
      {counterToDelete && (
        <ConfirmSheet
          title={t('tasbih.deleteTitle')}
          message={t('tasbih.deleteMessage', { name: counterToDelete.name, total: counterToDelete.count })}
          confirmLabel={t('common.delete')}
          onConfirm={() => confirmDelete(counterToDelete.id)}
          onCancel={() => setCounterToDelete(null)}
        />
      )}
    </>
  );
}
