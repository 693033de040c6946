import { createAlarmScheduler } from '@/lib/adapters/alarm-scheduler';
import { ALARM_KINDS } from '@/lib/domain/alarms/alarm';
import { updateAlarm } from '@/lib/store/alarms/alarms';
import { selectDeliveryProblem } from '@/lib/store/alarms/delivery';
import { fixDeliveryProblem, setAlarmEnabled } from '@/lib/store/alarms/permissions';
import { rescheduleAlarms } from '@/lib/store/alarms/reschedule';
import { scheduleTestAlarm } from '@/lib/store/alarms/test-alarm';

import { AndroidImportance, device } from '../stand-ins/fake-expo-notifications';
import { dispatchAndWait } from '../support/alarms';
import { createTestRuntime } from '../support/test-runtime';

jest.mock('expo-notifications', () => jest.requireActual('../stand-ins/fake-expo-notifications'));
jest.mock('react-native', () => ({ Linking: {} }));

const SOUND_FILE_NAMES = { adhan: 'adhan_file', beep: 'beep_file' };
const TEN_MINUTES_BEFORE_FAJR = Date.parse('2027-01-15T05:14:00+06:00');

/** The real adapter on a fake device, with the Fajr alarm enabled at -10 minutes as a user would enable it. */
async function enableFajrAlarm(platform, deviceState = {}) {
  device.reset(platform, Date.parse('2027-01-14T22:00:00+06:00'));
  Object.assign(device, deviceState);
  const scheduler = createAlarmScheduler(SOUND_FILE_NAMES);
  const runtime = await createTestRuntime({ scheduler, clock: { getNow: () => device.now } });
  await dispatchAndWait(runtime, setAlarmEnabled('fajr', true));
  await dispatchAndWait(runtime, updateAlarm('fajr', { offsetMin: -10 }));
  return runtime;
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('acceptance check 7: with the app closed, a notification fires 10 minutes before Fajr', async () => {
    await enableFajrAlarm(platform);
    device.advanceTo(Date.parse('2027-01-15T12:00:00+06:00'));
    expect(device.delivered).toMatchObject([
      { at: TEN_MINUTES_BEFORE_FAJR, title: 'Fajr 5:24 AM', sound: 'adhan_file' },
    ]);
  });

  test('a silent alarm has no sound, not the default one', async () => {
    await dispatchAndWait(await enableFajrAlarm(platform), updateAlarm('fajr', { sound: 'silent' }));
    device.advanceTo(TEN_MINUTES_BEFORE_FAJR);
    expect(device.delivered[0].sound).toBe(platform === 'ios' ? false : null);
  });

  test('a tap that launched the app is reported once', async () => {
    const { scheduler } = (await enableFajrAlarm(platform)).services;
    device.advanceTo(TEN_MINUTES_BEFORE_FAJR);
    device.tapNotification(device.delivered[0]);
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener)();
    scheduler.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([['/']]);
  });
});

test('iOS alarms are time-sensitive', async () => {
  await enableFajrAlarm('ios');
  device.advanceTo(TEN_MINUTES_BEFORE_FAJR);
  expect(device.delivered[0].interruptionLevel).toBe('timeSensitive');
});

test('iOS keeps the nearest alarm when every slot is in use', async () => {
  const runtime = await enableFajrAlarm('ios');
  for (const kind of ALARM_KINDS) await dispatchAndWait(runtime, setAlarmEnabled(kind, true));
  await dispatchAndWait(runtime, scheduleTestAlarm());
  expect([device.systemAlarms.size, device.systemAlarms.has('tahajjud-2027-01-14')]).toEqual([64, true]);
});

test('Android alarms use alarm-clock delivery', async () => {
  await enableFajrAlarm('android');
  expect(device.systemAlarms.get('fajr-2027-01-15').isAlarmClock).toBe(true);
});

test('alarms wiped by a force-stop are armed again, although Android still lists them', async () => {
  const runtime = await enableFajrAlarm('android');
  device.forceStop();
  await dispatchAndWait(runtime, rescheduleAlarms());
  expect(device.systemAlarms.get('fajr-2027-01-15').at).toBe(TEN_MINUTES_BEFORE_FAJR);
});

test('Android without the exact permission reports inexact delivery', async () => {
  const { store } = await enableFajrAlarm('android', { canScheduleExact: false });
  expect(selectDeliveryProblem(store.getState())).toBe('inexact');
});

test('a reschedule keeps an inexact alarm that is due but not yet delivered', async () => {
  const runtime = await enableFajrAlarm('android', { canScheduleExact: false });
  device.advanceTo(TEN_MINUTES_BEFORE_FAJR + 3 * 60_000);
  await dispatchAndWait(runtime, rescheduleAlarms());
  device.advanceTo(Date.parse('2027-01-15T12:00:00+06:00'));
  expect(device.delivered).toMatchObject([{ title: 'Fajr 5:24 AM' }]);
});

test("iOS with the app's sounds switched off is reported", async () => {
  const runtime = await enableFajrAlarm('ios');
  device.permission.ios = { allowsSound: false };
  await dispatchAndWait(runtime, rescheduleAlarms());
  expect(selectDeliveryProblem(runtime.store.getState())).toBe('soundBlocked');
});

test('granting the exact permission reschedules every alarm as exact', async () => {
  const runtime = await enableFajrAlarm('android', { canScheduleExact: false });
  device.grantsExactOnRequest = true;
  await dispatchAndWait(runtime, fixDeliveryProblem('inexact'));
  expect([...device.systemAlarms.values()].filter((alarm) => alarm.isAlarmClock)).toHaveLength(63);
});

test('notifications switched off on Android count as refused, although `granted` stays true', async () => {
  const runtime = await enableFajrAlarm('android');
  device.permission.status = 'denied';
  await dispatchAndWait(runtime, rescheduleAlarms());
  expect(selectDeliveryProblem(runtime.store.getState())).toBe('notificationsDenied');
});

test('an Android channel that the user has silenced is reported', async () => {
  const runtime = await enableFajrAlarm('android');
  device.channels.get('adhan_v1').importance = AndroidImportance.LOW;
  await dispatchAndWait(runtime, rescheduleAlarms());
  expect(selectDeliveryProblem(runtime.store.getState())).toBe('soundBlocked');
});

test('a build without the recording creates no adhan channel', async () => {
  device.reset('android', 0);
  await createAlarmScheduler({ beep: 'beep_file' }).createChannels({ adhan: 'A', beep: 'B', silent: 'S' });
  expect([...device.channels.keys()]).toEqual(['beep_v1', 'silent_v1']);
});
