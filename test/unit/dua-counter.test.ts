import { createDuaCounter } from '@/lib/domain/tasbih/dua-counter';
import { activateDuaCounter, createTasbihState, updateActiveCounter } from '@/lib/domain/tasbih/tasbih-state';

const DUA_COUNTER = { id: 'dua:after-duha:0', name: 'After Duha', target: 100 };

function reopenAtCount(count) {
  const state = activateDuaCounter(createTasbihState([], 1), DUA_COUNTER, 2);
  return activateDuaCounter(updateActiveCounter(state, { count }, 3), DUA_COUNTER, 4);
}

test('opening a dua keeps the count that was running', () => {
  const state = updateActiveCounter(createTasbihState([], 1), { count: 7 }, 2);
  expect(activateDuaCounter(state, DUA_COUNTER, 3)).toMatchObject({
    active: { ...DUA_COUNTER, count: 0 },
    inactive: [{ count: 7 }],
  });
});

test('an unfinished dua count is resumed', () => {
  expect(reopenAtCount(40).active.count).toBe(40);
});

test.each([100, 101])('a recitation that ended at %i starts again', (count) => {
  expect(reopenAtCount(count).active.count).toBe(0);
});

test('a total of several rounds is kept', () => {
  expect(reopenAtCount(500).active.count).toBe(500);
});

test('a long title is cut at a word to fit a counter name', () => {
  const part = { repeatCount: 100 };
  const dua = { id: 'long', title: { en: 'La ilaha illallah a hundred times each day' }, parts: [part] };
  expect(createDuaCounter(dua, part, 'en').name).toBe('La ilaha illallah a hundred times each…');
});
