import { closeSheet, expect, getPendingAlarms, getScreen, openApp, restartApp, test } from './app';

async function enableAlarm(page, testId) {
  await getScreen(page).getByTestId(testId).click();
  await page.getByRole('switch', { name: 'Alarm' }).click();
}

function expectFirstAlarm(page) {
  return expect.poll(async () => (await getPendingAlarms(page))[0]);
}

async function openWithControlledClock(page, path, isoTime) {
  await page.clock.install({ time: new Date(isoTime) });
  await openApp(page, path, { now: null });
}

test('acceptance check 7: a Fajr alarm at -10 fires 10 minutes before Fajr', async ({ page }) => {
  await openWithControlledClock(page, '/', '2027-01-15T05:00:00+06:00');
  await enableAlarm(page, 'time-fajr');
  await page.getByRole('radio', { name: '10 min before' }).click();
  await expect(page.getByTestId('next-ring')).toHaveText('Next ring: Today, 5:14 AM');
  await expectFirstAlarm(page).toMatchObject({ at: Date.parse('2027-01-15T05:14:00+06:00') });

  await page.clock.pauseAt(new Date('2027-01-15T05:13:59+06:00'));
  await expect(page.getByTestId('notification')).toBeHidden();
  await page.clock.runFor(1500);

  await expect(page.getByTestId('notification')).toHaveText('Fajr 5:24 AM 10 min to go · Dhaka');
});

test('an alarm is scheduled again after a restart', async ({ page }) => {
  await openApp(page);
  await enableAlarm(page, 'time-iftar');
  await restartApp(page);
  await expectFirstAlarm(page).toMatchObject({ at: Date.parse('2027-01-15T17:34:00+06:00') });
});

test('a tap on the Ishraq notification opens the Duha screen', async ({ page }) => {
  await openWithControlledClock(page, '/', '2027-01-15T06:50:00+06:00');
  await enableAlarm(page, 'time-ishraq');
  await expectFirstAlarm(page).toMatchObject({ title: 'Ishraq 6:57 AM' });
  await page.clock.setSystemTime(new Date('2027-01-15T06:56:59+06:00'));
  await page.getByTestId('notification').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Duha prayer');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a Chasht clock time outside the window moves into it, and the editor says so', async ({ page }) => {
  await openApp(page, '/', { now: '2027-11-05T06:00:00+06:00' });
  await enableAlarm(page, 'time-chasht');
  await page.getByRole('radio', { name: 'At a clock time' }).click();
  await page.getByRole('radio', { name: '12:00 PM' }).click();
  await expect(page.getByText('so the alarm has moved to Today, 11:22 AM')).toBeVisible();
});

test('with notifications refused, an alarm is saved and marked as not delivering', async ({ page }) => {
  await openApp(page, '/alarms', { notifications: 'denied' });
  await enableAlarm(page, 'alarm-fajr');
  await closeSheet(page);
  await expect(page.getByTestId('alarm-fajr')).toContainText('Saved, but not delivering');
});

test("Home's warning about inexact alarms goes once the permission is granted", async ({ page }) => {
  await openApp(page, '/', { notifications: 'inexact' });
  const firstPrompt = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await enableAlarm(page, 'time-fajr');
  await firstPrompt;
  await closeSheet(page);

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Allow exact alarms' }).click();

  await expect(page.getByRole('alert')).toBeHidden();
});

test("a three-hour pause skips today's Dhuhr", async ({ page }) => {
  await openApp(page, '/alarms');
  await enableAlarm(page, 'alarm-dhuhr');
  await closeSheet(page);
  await page.getByRole('button', { name: 'Pause for a while' }).click();
  await page.getByRole('button', { name: '3 h', exact: true }).click();
  await expect(page.getByTestId('next-alarm')).toContainText('Tomorrow, 12:08 PM');
  await expectFirstAlarm(page).toMatchObject({ at: Date.parse('2027-01-16T12:08:00+06:00') });
});

test('the test alarm rings after 10 seconds', async ({ page }) => {
  await openWithControlledClock(page, '/alarms', '2027-01-15T10:00:00+06:00');
  await page.getByRole('button', { name: 'Ring a test alarm' }).click();
  await expect(page.getByText('It rings in 10 seconds.')).toBeVisible();
  await page.clock.runFor(10_500);
  await expect(page.getByTestId('notification')).toContainText('Test alarm');
});
