import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { LinkCard } from '@/components/ui/LinkCard';
import { Sheet } from '@/components/ui/Sheet';
import { getListedCounters, type TasbihState } from '@/lib/domain/tasbih/tasbih-state';
import { useTasbihActions } from '@/lib/hooks/use-tasbih';

import { CounterList } from './CounterList';

function CounterSheet({ state, onClose }: { state: TasbihState; onClose: () => void }) {
  const { t } = useTranslation();
  const { resumeCounter, resumeUnnamedCounter } = useTasbihActions();
  const counters = getListedCounters(state);
  // There is one unnamed counter, so a new count is offered only if it would replace nothing.
  const canStartNewCount = state.active.name !== null && counters.every(({ name }) => name !== null);

  function selectCounter(id: string): void {
    resumeCounter(id);
    onClose();
  }

  function startNewCount(): void {
    resumeUnnamedCounter();
    onClose();
  }

  return (
    <Sheet
      hasList
      title={t('tasbih.counters')}
      onClose={onClose}
      footer={canStartNewCount && <Button icon="add" label={t('tasbih.newCount')} onPress={startNewCount} />}
    >
      <CounterList counters={counters} activeId={state.active.id} onSelect={selectCounter} />
    </Sheet>
  );
}

/** Names the active counter, and opens the list of all counters. */
export function CounterPicker({ state }: { state: TasbihState }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LinkCard
        testID="counter-picker"
        icon="albums-outline"
        title={state.active.name ?? t('tasbih.unnamed')}
        description={t('tasbih.showCounters')}
        onPress={() => setIsSheetOpen(true)}
        className="py-2"
      />
      {isSheetOpen && <CounterSheet state={state} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
