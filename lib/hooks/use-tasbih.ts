import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { getRoundProgress, type TasbihCounter } from '@/lib/domain/tasbih/counter';
import type { DuaCounter } from '@/lib/domain/tasbih/dua-counter';
import {
  activateCounter,
  activateDuaCounter,
  activateUnnamedCounter,
  type CounterChanges,
  createTasbihState,
  removeCounter,
  setCounterName,
  type TasbihState,
  updateActiveCounter,
} from '@/lib/domain/tasbih/tasbih-state';
import type { Services } from '@/lib/ports/services';
import { persistRecord } from '@/lib/store/writes';

import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

const TASBIH_KEY = ['tasbih'];

function createTasbihQuery({ tasbih, clock }: Services) {
  return queryOptions({
    queryKey: TASBIH_KEY,
    queryFn: async () => createTasbihState(await tasbih.listCounters(), clock.getNow()),
    // Never dropped: after a failed write, the cache is the only copy of the count.
    gcTime: Infinity,
    structuralSharing: false,
  });
}

export function useTasbihState() {
  return useQuery(createTasbihQuery(useServices()));
}

/** Each action reads the cache, not rendered props, so that taps between two renders all count. */
export function useTasbihActions() {
  const services = useServices();
  const { clock, haptics } = services;
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();

  function getState(): TasbihState {
    const state = queryClient.getQueryData<TasbihState>(TASBIH_KEY);
    if (!state) throw new Error('A tasbih action was called before useTasbihState had data.');
    return state;
  }

  function persistCounter(counter: TasbihCounter): void {
    dispatch(persistRecord(`tasbih:${counter.id}`, ({ tasbih }) => tasbih.saveCounter(counter)));
  }

  /** Replaces the cached state, and persists its active counter if that changed. */
  function commitState(state: TasbihState): void {
    const hasActiveChanged = state.active !== getState().active;
    queryClient.setQueryData(TASBIH_KEY, state);
    if (hasActiveChanged) persistCounter(state.active);
  }

  function commitChanges(changes: CounterChanges): void {
    commitState(updateActiveCounter(getState(), changes, clock.getNow()));
  }

  return {
    incrementCount() {
      commitChanges({ count: getState().active.count + 1 });
      if (getRoundProgress(getState().active).isTargetReached) haptics.vibrateForSuccess();
    },
    resetCount: () => commitChanges({ count: 0 }),
    setTarget: (target: number) => commitChanges({ target }),
    resumeCounter: (id: string) => commitState(activateCounter(getState(), id, clock.getNow())),
    resumeUnnamedCounter: () => commitState(activateUnnamedCounter(getState(), clock.getNow())),
    async startDuaCount(duaCounter: DuaCounter) {
      const state = await queryClient.ensureQueryData(createTasbihQuery(services));
      commitState(activateDuaCounter(state, duaCounter, clock.getNow()));
    },
    renameCounter(id: string, name: string) {
      commitState(setCounterName(getState(), id, name));
      const inactiveCounter = getState().inactive.find((counter) => counter.id === id);
      if (inactiveCounter) persistCounter(inactiveCounter);
    },
    deleteCounter(id: string) {
      commitState(removeCounter(getState(), id, clock.getNow()));
      dispatch(persistRecord(`tasbih:${id}`, ({ tasbih }) => tasbih.deleteCounter(id)));
    },
  };
}
