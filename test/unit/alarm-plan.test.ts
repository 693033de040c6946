import { ALARM_KINDS } from '@/lib/domain/alarms/alarm';

import { createRuntimeWithAlarms, getFirstNotification, listPending } from '../support/alarms';

const BEFORE_DAWN = { now: '2027-01-15T00:30:00+06:00' };
const FIRST_OF_RAMADAN = { now: '2027-02-09T12:00:00+06:00' };

describe('ring times', () => {
  test.each([
    ['sehri', '2027-01-15 04:37'],
    ['fajr', '2027-01-15 05:24'],
    ['ishraq', '2027-01-15 06:57'],
    ['chasht', '2027-01-15 09:26'],
    ['duhaEnd', '2027-01-15 11:48'],
    ['dhuhr', '2027-01-15 12:08'],
    ['asr', '2027-01-15 15:57'],
    ['maghrib', '2027-01-15 17:33'],
    ['awwabin', '2027-01-15 17:33'],
    ['iftar', '2027-01-15 17:34'],
  ])('%s with its default offset rings at %s', async (kind, expected) => {
    expect((await getFirstNotification({ [kind]: {} }, BEFORE_DAWN)).localTime).toBe(expected);
  });

  test("after midnight, the previous date's Tahajjud is still to ring", async () => {
    const first = await getFirstNotification({ tahajjud: {} }, { now: '2027-01-16T00:30:00+06:00' });
    expect(first).toMatchObject({ id: 'tahajjud-2027-01-15', localTime: '2027-01-16 01:27' });
  });

  test("in Ramadan, Maghrib's offset counts from iftar", async () => {
    const first = await getFirstNotification({ maghrib: { offsetMin: 3 } }, FIRST_OF_RAMADAN);
    expect(first.localTime).toBe('2027-02-09 17:55');
  });

  test('in Ramadan, Awwabin does not ring before iftar', async () => {
    expect((await getFirstNotification({ awwabin: {} }, FIRST_OF_RAMADAN)).localTime).toBe('2027-02-09 17:52');
  });

  test("London's Dhuhr alarm moves by an hour with the clock change", async () => {
    const runtime = await createRuntimeWithAlarms({ dhuhr: {} }, { place: 'london', now: '2027-03-27T00:00:00Z' });
    const [saturday, sunday] = listPending(runtime);
    expect([saturday.localTime, sunday.localTime]).toEqual(['2027-03-27 12:06', '2027-03-28 13:06']);
  });
});

describe('a Chasht clock time', () => {
  test.each([
    ['inside the Duha window is kept', 10 * 60 + 30, '2027-01-15 10:30'],
    ['before the window moves to Ishraq', 6 * 60 + 45, '2027-01-15 06:57'],
    ['in the midday pause moves to 15 minutes before the end', 12 * 60 + 5, '2027-01-15 11:48'],
  ])('%s', async (_description, clockMinute, expected) => {
    expect((await getFirstNotification({ chasht: { clockMinute } }, BEFORE_DAWN)).localTime).toBe(expected);
  });
});

describe('weekdays', () => {
  test('a Monday and Thursday sehri alarm rings on those days only', async () => {
    const runtime = await createRuntimeWithAlarms({ sehri: { weekdays: [1, 4] } });
    const ids = listPending(runtime).map(({ id }) => id);
    expect(ids.slice(0, 3)).toEqual(['sehri-2027-01-18', 'sehri-2027-01-21', 'sehri-2027-01-25']);
  });

  test("Friday's Tahajjud is the one before Friday's Fajr", async () => {
    expect((await getFirstNotification({ tahajjud: { weekdays: [5] } })).localTime).toMatch(/^2027-01-22 01:/);
  });
});

describe('slots', () => {
  const RANGPUR = { place: 'rangpur', now: '2027-01-10T12:00:00+06:00' };

  test('a lone Fajr alarm still rings in March without the app being opened', async () => {
    const ids = listPending(await createRuntimeWithAlarms({ fajr: {} }, RANGPUR)).map(({ id }) => id);
    expect(ids).toEqual(expect.arrayContaining(['fajr-2027-01-18', 'fajr-2027-03-13']));
  });

  test('the last notification says to open the app', async () => {
    const pending = listPending(await createRuntimeWithAlarms({ fajr: {} }, RANGPUR));
    expect(pending.at(-1).title).toBe('Open Prohor to keep your alarms going');
  });

  test('with every alarm on, one of the 64 slots stays free for the test alarm', async () => {
    const runtime = await createRuntimeWithAlarms(Object.fromEntries(ALARM_KINDS.map((kind) => [kind, {}])));
    expect(runtime.services.scheduler.maxPendingCount).toBe(63);
  });

  test('alarms of the same minute merge, with the stronger sound', async () => {
    const alarms = { iftar: { sound: 'silent' }, maghrib: { sound: 'adhan' } };
    const [first, second] = listPending(await createRuntimeWithAlarms(alarms, FIRST_OF_RAMADAN));
    expect([first.sound, second.id]).toEqual(['adhan', 'iftar-2027-02-10']);
  });
});

describe('sounds', () => {
  test.each([
    ['fajr', 'adhan'],
    ['iftar', 'adhan'],
    ['sehri', 'beep'],
    ['chasht', 'beep'],
  ])('%s starts with the %s', async (kind, expected) => {
    expect((await getFirstNotification({ [kind]: {} })).sound).toBe(expected);
  });

  test.each([
    ['maghrib', -1],
    ['iftar', -1],
    ['awwabin', -1],
    ['fajr', 1],
    ['sehri', 1],
    ['ishraq', -60],
  ])('%s at %i minutes beeps instead of playing the adhan', async (kind, offsetMin) => {
    expect((await getFirstNotification({ [kind]: { offsetMin, sound: 'adhan' } })).sound).toBe('beep');
  });

  test('a build without the recording beeps', async () => {
    const first = await getFirstNotification({ fajr: { sound: 'adhan' } }, { soundPlayer: { hasAdhan: false } });
    expect(first.sound).toBe('beep');
  });
});

describe('notification text', () => {
  test('an early alarm names the prayer, its time, what is left and the place, in Bangla', async () => {
    const first = await getFirstNotification({ fajr: { offsetMin: -10 } }, { ...BEFORE_DAWN, language: 'bn' });
    expect(first).toMatchObject({ title: 'ফজর ভোর ৫:২৪', body: 'আর ১০ মিনিট বাকি · ঢাকা' });
  });

  test('an alarm in a forbidden period says that prayer is forbidden', async () => {
    const first = await getFirstNotification({ ishraq: { offsetMin: -10 } }, BEFORE_DAWN);
    expect(first.body).toBe('10 min to go · Prayer is forbidden until 6:57 AM · Dhaka');
  });

  test('a Maghrib alarm between sunset and iftar says that iftar is still to come', async () => {
    const first = await getFirstNotification({ maghrib: { offsetMin: -1 } }, FIRST_OF_RAMADAN);
    expect(first).toMatchObject({ title: 'Maghrib 5:50 PM · Iftar 5:52 PM', body: '1 min to go · Dhaka' });
  });

  test('a sehri alarm on Eid says that fasting is forbidden', async () => {
    const first = await getFirstNotification({ sehri: {} }, { now: '2027-05-17T00:00:00+06:00' });
    expect(first.body).toMatch(/^Eid al-Adha: fasting is forbidden/);
  });

  test("London's sehri alarm in June gives the cautious time", async () => {
    const first = await getFirstNotification({ sehri: {} }, { place: 'london', now: '2027-06-20T21:30:00Z' });
    expect(first.body).toContain('finish eating by the middle of the night (1:02 AM)');
  });

  test('a sehri alarm at the end of sehri says that it has ended', async () => {
    expect((await getFirstNotification({ sehri: { offsetMin: 0 } })).body).toBe('The time has ended · Dhaka');
  });

  test.each([
    ['chasht', '/duha'],
    ['sehri', '/fasting'],
    ['asr', '/'],
  ])('a tap on %s opens %s', async (kind, expected) => {
    expect((await getFirstNotification({ [kind]: {} })).path).toBe(expected);
  });
});
