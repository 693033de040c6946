import { updateAlarm } from '@/lib/store/alarms/alarms';
import { selectDeliveryProblem } from '@/lib/store/alarms/delivery';
import { fixDeliveryProblem, setAlarmEnabled } from '@/lib/store/alarms/permissions';
import { rescheduleAlarms } from '@/lib/store/alarms/reschedule';
import { scheduleTestAlarm } from '@/lib/store/alarms/test-alarm';
import { choosePlace } from '@/lib/store/places';
import { updateSettings } from '@/lib/store/settings';

import { createFakeScheduler } from '../stand-ins/fake-scheduler';
import { createRuntimeWithAlarms, dispatchAndWait, listPending, waitForScheduler } from '../support/alarms';
import { createTestRuntime, findPlace } from '../support/test-runtime';

const FIVE_PRAYERS = { fajr: {}, dhuhr: {}, asr: {}, maghrib: {}, isha: {} };

function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('opening the app after a day switched off schedules nothing in the past', async () => {
  const runtime = await createRuntimeWithAlarms(FIVE_PRAYERS, { now: '2027-01-14T10:00:00+06:00' });
  runtime.services.clock.now = Date.parse('2027-01-15T16:30:00+06:00');
  await dispatchAndWait(runtime, rescheduleAlarms());
  expect(listPending(runtime)[0].id).toBe('maghrib-2027-01-15');
});

test("after Dhaka, Sylhet, Dhaka on a slow scheduler, only Dhaka's alarms are pending", async () => {
  const runtime = await createRuntimeWithAlarms(FIVE_PRAYERS);
  const dhakaAlarms = listPending(runtime);
  runtime.services.scheduler.beforeChange = () => sleep(2);

  await runtime.store.dispatch(choosePlace(await findPlace('sylhet')));
  while (!listPending(runtime).some(({ body }) => body.includes('Sylhet'))) await sleep(1);
  await dispatchAndWait(runtime, choosePlace(await findPlace('dhaka')));

  expect(listPending(runtime)).toEqual(dhakaAlarms);
});

test('a burst of changes is scheduled once, from the latest state', async () => {
  const runtime = await createTestRuntime();
  for (const offsetMin of [-1, -2, -3]) runtime.store.dispatch(updateAlarm('asr', { enabled: true, offsetMin }));
  await waitForScheduler(runtime);

  const calls = runtime.services.scheduler.calls.filter((call) => call === 'schedule asr-2027-01-15');
  expect([calls.length, listPending(runtime)[0].localTime]).toEqual([1, '2027-01-15 15:54']);
});

test('a three-hour pause at 11:00 skips Dhuhr and keeps Asr', async () => {
  const runtime = await createRuntimeWithAlarms(FIVE_PRAYERS, { now: '2027-01-15T11:00:00+06:00' });
  await dispatchAndWait(runtime, updateSettings({ alarmsPausedUntil: Date.parse('2027-01-15T14:00:00+06:00') }));
  expect(listPending(runtime)[0].id).toBe('asr-2027-01-15');
});

test('switching the Asr school moves the pending alarm', async () => {
  const runtime = await createRuntimeWithAlarms({ asr: {} });
  await dispatchAndWait(runtime, updateSettings({ asrSchool: 'standard' }));
  expect(listPending(runtime)[0].localTime).toBe('2027-01-15 15:12');
});

test('disabling the last alarm cancels everything', async () => {
  const runtime = await createRuntimeWithAlarms({ asr: {} });
  await dispatchAndWait(runtime, setAlarmEnabled('asr', false));
  expect(listPending(runtime)).toEqual([]);
});

test('a reschedule two seconds before an alarm leaves that alarm alone', async () => {
  const runtime = await createRuntimeWithAlarms({ asr: {} });
  const { scheduler, clock } = runtime.services;
  clock.now = Date.parse('2027-01-15T15:56:58+06:00');
  scheduler.calls = [];
  await dispatchAndWait(runtime, rescheduleAlarms());
  expect(scheduler.calls.filter((call) => call.endsWith('asr-2027-01-15'))).toEqual([]);
});

test('an alarm moved to two seconds from now does not ring at its old time', async () => {
  const runtime = await createRuntimeWithAlarms({ asr: {} });
  runtime.services.clock.now = Date.parse('2027-01-15T15:46:58+06:00');
  await dispatchAndWait(runtime, updateAlarm('asr', { offsetMin: -10 }));
  expect(listPending(runtime)[0].id).toBe('asr-2027-01-16');
});

test('a store loaded from SQLite alone, as in the background task, extends the alarms', async () => {
  const { userDatabase, services } = await createRuntimeWithAlarms({ fajr: {} });
  const restartOptions = { userDatabase, scheduler: services.scheduler, place: null, language: null };
  const headless = await createTestRuntime({ ...restartOptions, now: '2027-03-01T12:00:00+06:00' });
  await headless.store.dispatch(rescheduleAlarms());
  expect(listPending(headless).at(-2).id).toBe('fajr-2027-05-02');
});

test('scheduledIds holds the ids of the pending alarms', async () => {
  const runtime = await createRuntimeWithAlarms({ fajr: {} });
  const row = await runtime.userDatabase.getFirstAsync('SELECT scheduledIds FROM alarms');
  const pendingIds = listPending(runtime).map(({ id }) => id);
  expect(JSON.parse(row.scheduledIds)).toEqual(pendingIds.slice(0, -1));
});

test('alarms are scheduled even when the database refuses writes', async () => {
  const runtime = await createTestRuntime();
  await runtime.userDatabase.execAsync('PRAGMA query_only = ON');
  await dispatchAndWait(runtime, setAlarmEnabled('asr', true));
  expect(listPending(runtime)[0].id).toBe('asr-2027-01-15');
});

test('a reschedule keeps a pending test alarm', async () => {
  const runtime = await createTestRuntime();
  await runtime.store.dispatch(scheduleTestAlarm());
  await dispatchAndWait(runtime, rescheduleAlarms());
  expect(listPending(runtime).map(({ id }) => id)).toEqual(['test']);
});

describe('when one alarm cannot be scheduled', () => {
  function createFailingRuntime() {
    const scheduler = createFakeScheduler();
    scheduler.beforeChange = async (id) => {
      if (id === 'fajr-2027-01-17') throw new Error('Rejected');
    };
    return createRuntimeWithAlarms({ fajr: {} }, { scheduler });
  }

  test('the rest are scheduled', async () => {
    expect(listPending(await createFailingRuntime())).toHaveLength(62);
  });

  test('the failure is reported', async () => {
    const { store } = await createFailingRuntime();
    expect(selectDeliveryProblem(store.getState())).toBe('schedulingFailed');
  });
});

describe('permissions', () => {
  test('only the first enabled alarm asks for exact alarms', async () => {
    const scheduler = createFakeScheduler({ canScheduleExact: false });
    const runtime = await createTestRuntime({ scheduler });
    await dispatchAndWait(runtime, setAlarmEnabled('fajr', true));
    await dispatchAndWait(runtime, setAlarmEnabled('asr', true));
    expect(scheduler.calls.filter((call) => call === 'requestExactPermission')).toHaveLength(1);
  });

  test('the fix for a final refusal opens the system settings', async () => {
    const scheduler = createFakeScheduler({ canNotify: false, canPrompt: false });
    const runtime = await createRuntimeWithAlarms({ fajr: {} }, { scheduler });
    await dispatchAndWait(runtime, fixDeliveryProblem(selectDeliveryProblem(runtime.store.getState())));
    expect(scheduler.calls).toContain('openSystemSettings');
  });

  test('a blocked channel is a problem only if an alarm uses its sound', async () => {
    const scheduler = createFakeScheduler({ blockedSounds: ['adhan'] });
    const { store } = await createRuntimeWithAlarms({ fajr: { sound: 'beep' } }, { scheduler });
    expect(selectDeliveryProblem(store.getState())).toBeNull();
  });
});
