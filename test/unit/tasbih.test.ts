import { getRoundProgress, parseCounterName, parseTarget } from '@/lib/domain/tasbih/counter';
import {
  activateCounter,
  activateUnnamedCounter,
  createTasbihState,
  getListedCounters,
  removeCounter,
  setCounterName,
  updateActiveCounter,
} from '@/lib/domain/tasbih/tasbih-state';

const NOW = 1000;
const UNNAMED = { id: 'unnamed', name: null, count: 7, target: 33, updatedAt: 30 };
const DURUD = { id: 'durud', name: 'Durud', count: 120, target: 100, updatedAt: 20 };
const ISTIGHFAR = { id: 'istighfar', name: 'Istighfar', count: 5, target: 99, updatedAt: 10 };
const STATE = createTasbihState([UNNAMED, DURUD, ISTIGHFAR], NOW);

test.each([
  [0, { completedRounds: 0, countInRound: 0, isTargetReached: false }],
  [32, { completedRounds: 0, countInRound: 32, isTargetReached: false }],
  [33, { completedRounds: 1, countInRound: 33, isTargetReached: true }],
  [34, { completedRounds: 1, countInRound: 1, isTargetReached: false }],
  [66, { completedRounds: 2, countInRound: 33, isTargetReached: true }],
])('count %i of target 33 is %j', (count, expected) => {
  expect(getRoundProgress({ ...UNNAMED, count })).toEqual(expected);
});

test.each([
  ['1', 1],
  ['9999', 9999],
  [' ৩১৩ ', 313],
  ['১,০০০', 1000],
])('target "%s" is parsed as %i', (text, expected) => {
  expect(parseTarget(text)).toBe(expected);
});

test.each(['', '0', '১০০০০', '-5', '3.5', '1e3', 'ten'])('target "%s" is rejected', (text) => {
  expect(parseTarget(text)).toBeNull();
});

test.each(['ক', 'ক'.repeat(40), 'কি'.repeat(40), '📿'.repeat(40)])('name "%s" is accepted and trimmed', (name) => {
  expect(parseCounterName(` ${name} `)).toBe(name);
});

test.each(['', '   ', '\u200C', 'a'.repeat(41)])('name "%s" is rejected', (text) => {
  expect(parseCounterName(text)).toBeNull();
});

test('a new user starts with an unnamed count of 0 and target 33', () => {
  expect(createTasbihState([], NOW)).toMatchObject({ active: { name: null, count: 0, target: 33 }, inactive: [] });
});

test('an unnamed count of 0 is not listed', () => {
  expect(getListedCounters(createTasbihState([], NOW))).toEqual([]);
});

test('a tap does not copy the inactive counters', () => {
  expect(updateActiveCounter(STATE, { count: 8 }, NOW).inactive).toBe(STATE.inactive);
});

test('switching counters keeps the unnamed count', () => {
  expect(getListedCounters(activateCounter(STATE, DURUD.id, NOW))).toContainEqual(UNNAMED);
});

test('the active counter has the latest timestamp after the clock is set back', () => {
  expect(activateCounter(STATE, DURUD.id, 0).active.updatedAt).toBeGreaterThan(UNNAMED.updatedAt);
});

test('naming the unnamed counter keeps its count and target', () => {
  expect(setCounterName(STATE, UNNAMED.id, 'Tahlil').active).toEqual({ ...UNNAMED, name: 'Tahlil' });
});

test('counters created in the same millisecond have different ids', () => {
  const initialState = createTasbihState([], NOW);
  const namedState = setCounterName(initialState, initialState.active.id, 'Tahlil');
  expect(activateUnnamedCounter(namedState, NOW).active.id).not.toBe(initialState.active.id);
});

test('removing the active counter resumes the unnamed count', () => {
  const state = removeCounter(activateCounter(STATE, DURUD.id, NOW), DURUD.id, NOW);
  expect(state).toMatchObject({ active: { id: UNNAMED.id, count: 7 }, inactive: [ISTIGHFAR] });
});

test('removing the active counter does not activate another named counter', () => {
  const state = removeCounter(createTasbihState([DURUD, ISTIGHFAR], NOW), DURUD.id, NOW);
  expect(state).toMatchObject({ active: { name: null, count: 0 }, inactive: [ISTIGHFAR] });
});
