import { DEFAULT_TARGET, type TasbihCounter } from './counter';
import type { DuaCounter } from './dua-counter';
import type { Instant } from '../time/instant';

/** `active` is held apart from `inactive`, so that a tap costs the same with any number of counters. */
export interface TasbihState {
  /** Always has the greatest `updatedAt`, which is how it is identified after a restart. */
  active: TasbihCounter;
  /** The most recently used first. */
  inactive: TasbihCounter[];
}

export type CounterChanges = Partial<Pick<TasbihCounter, 'count' | 'target'>>;

/** Strictly increasing, even if the device's clock is set back. */
function getNextTimestamp(state: TasbihState, now: Instant): Instant {
  return Math.max(now, state.active.updatedAt + 1);
}

function createUnnamedCounter(timestamp: Instant): TasbihCounter {
  return { id: `counter:${timestamp}`, name: null, count: 0, target: DEFAULT_TARGET, updatedAt: timestamp };
}

/** `counters` has the most recently updated first. */
export function createTasbihState(counters: TasbihCounter[], now: Instant): TasbihState {
  return { active: counters[0] ?? createUnnamedCounter(now), inactive: counters.slice(1) };
}

function getAllCounters({ active, inactive }: TasbihState): TasbihCounter[] {
  return [active, ...inactive];
}

/** The named counters, and the unnamed one if it has a count. */
export function getListedCounters(state: TasbihState): TasbihCounter[] {
  return getAllCounters(state).filter(({ name, count }) => name !== null || count > 0);
}

export function updateActiveCounter(state: TasbihState, changes: CounterChanges, now: Instant): TasbihState {
  return { ...state, active: { ...state.active, ...changes, updatedAt: getNextTimestamp(state, now) } };
}

export function activateCounter(state: TasbihState, id: string, now: Instant): TasbihState {
  const counter = state.inactive.find((other) => other.id === id);
  if (!counter) return state;
  return {
    active: { ...counter, updatedAt: getNextTimestamp(state, now) },
    inactive: getAllCounters(state).filter((other) => other !== counter),
  };
}

/** Resumes the unnamed counter, or creates it if there is none. */
export function activateUnnamedCounter(state: TasbihState, now: Instant): TasbihState {
  const unnamedCounter = getAllCounters(state).find(({ name }) => name === null);
  if (unnamedCounter) return activateCounter(state, unnamedCounter.id, now);
  return { active: createUnnamedCounter(getNextTimestamp(state, now)), inactive: getAllCounters(state) };
}

/** Resumes the dua's counter, or restarts it after one finished recitation. A total of two rounds or more is kept. */
export function activateDuaCounter(state: TasbihState, duaCounter: DuaCounter, now: Instant): TasbihState {
  const counters = getAllCounters(state);
  const counter = counters.find(({ id }) => id === duaCounter.id) ?? { ...duaCounter, count: 0 };
  const { target } = duaCounter;
  const count = Math.floor(counter.count / target) === 1 ? 0 : counter.count;
  return {
    active: { ...counter, target, count, updatedAt: getNextTimestamp(state, now) },
    inactive: counters.filter((other) => other !== counter),
  };
}

/** Keeps `updatedAt`, so that renaming a counter does not activate it. */
export function setCounterName(state: TasbihState, id: string, name: string): TasbihState {
  const [active, ...inactive] = getAllCounters(state).map((counter) =>
    counter.id === id ? { ...counter, name } : counter,
  );
  return { active, inactive };
}

/** Removing the active counter activates the unnamed one, so that the next tap changes no other saved count. */
export function removeCounter(state: TasbihState, id: string, now: Instant): TasbihState {
  const { active, inactive } = state.active.id === id ? activateUnnamedCounter(state, now) : state;
  return { active, inactive: inactive.filter((counter) => counter.id !== id) };
}
