import type { TasbihCounter } from '@/lib/domain/tasbih/counter';

export interface TasbihRepository {
  /** The most recently updated first. */
  listCounters(): Promise<TasbihCounter[]>;
  saveCounter(counter: TasbihCounter): Promise<void>;
  deleteCounter(id: string): Promise<void>;
}
