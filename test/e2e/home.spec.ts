import { changeSetting, expect, goBack, openApp, openTab, restartApp, test } from './app';

function getTime(page, kind) {
  return page.getByTestId(`time-${kind}`).getByTestId('start-time');
}

async function changeSettingFromHome(page, key, option) {
  await changeSetting(page, key, option);
  await openTab(page, 'Home');
}

test('the dates, the running period and the countdown need no scrolling at 360 x 740', async ({ page }) => {
  await openApp(page);
  const hero = page.getByTestId('hero');
  await expect(hero).toBeInViewport({ ratio: 1 });
  for (const text of ["6 Sha'ban 1448", '15 January 2027', '1 Magh 1433', 'Now: Duha (Chasht)', 'Ends 12:03 PM']) {
    await expect(hero).toContainText(text);
  }
});

test('acceptance check 2: Hanafi Asr is 45 minutes later than standard', async ({ page }) => {
  await openApp(page);
  await changeSettingFromHome(page, 'asrSchool', 'Standard');
  await expect(getTime(page, 'asr')).toHaveText('3:12 PM');
  await changeSettingFromHome(page, 'asrSchool', 'Hanafi');
  await expect(getTime(page, 'asr')).toHaveText('3:57 PM');
});

test('acceptance check 3: a precaution of 3 moves sehri earlier and iftar later by 3 minutes', async ({ page }) => {
  await openApp(page);
  const times = page.getByTestId('fasting-card').getByTestId('start-time');
  await changeSettingFromHome(page, 'precautionMin', 'Off');
  await expect(times).toHaveText(['5:23 AM', '5:33 PM']);
  await changeSettingFromHome(page, 'precautionMin', '3 min');
  await expect(times).toHaveText(['5:20 AM', '5:36 PM']);
});

test('acceptance check 4: at sunrise + 5 minutes prayer is forbidden and Dhuhr is next', async ({ page }) => {
  await openApp(page, '/', { now: '2027-01-15T06:47:00+06:00' });
  await expect(page.getByTestId('current-period')).toContainText('Prayer is forbidden now');
  await expect(page.getByTestId('period-forbiddenSunrise')).toContainText('Prayer is forbidden now');
  await expect(page.getByTestId('next-prayer')).toContainText(/Dhuhr.*12:08 PM05:2[01]:/);
});

test('acceptance check 5: a Hijri offset of +1 moves the date forward one day', async ({ page }) => {
  await openApp(page);
  await changeSettingFromHome(page, 'hijriOffset', '0');
  await expect(page.getByTestId('hijri-date')).toHaveText("7 Sha'ban 1448 AH");
  await changeSettingFromHome(page, 'hijriOffset', '+1');
  await expect(page.getByTestId('hijri-date')).toHaveText("8 Sha'ban 1448 AH");
});

test("acceptance check 6: with the sunset option, a minute after sunset shows tomorrow's Hijri date", async ({
  page,
}) => {
  await openApp(page, '/settings', { now: '2027-01-15T17:34:00+06:00' });
  await expect(page.getByTestId('setting-hijriOffset')).toContainText("6 Sha'ban 1448 AH");
  await page.getByRole('switch', { name: 'Change Hijri date at sunset' }).click();
  await goBack(page);
  await expect(page.getByTestId('hijri-date')).toHaveText("7 Sha'ban 1448 AH");
});

test("at 02:00 last night's Tahajjud is running and Fajr is next", async ({ page }) => {
  await openApp(page, '/', { now: '2027-01-16T02:00:00+06:00' });
  await expect(page.getByTestId('current-period')).toContainText('Now: Isha · Tahajjud');
  await expect(page.getByTestId('period-tahajjud')).toContainText('Now1:27 AM – 5:23 AM');
  await expect(page.getByTestId('next-prayer')).toContainText('Fajr · 5:24 AM');
});

test("the forbidden period before sunset says to pray today's Asr", async ({ page }) => {
  await openApp(page, '/', { now: '2027-01-15T17:20:00+06:00' });
  await expect(page.getByTestId('current-period')).toContainText("If you have not prayed today's Asr, pray it now");
});

test('between Maghrib and iftar, the hero counts down to iftar', async ({ page }) => {
  await openApp(page, '/', { now: '2027-02-09T17:50:00+06:00' });
  await expect(page.getByTestId('current-period')).toContainText(/Now: Maghrib.*Iftar in/);
});

test('just after iftar, Home says that it has come', async ({ page }) => {
  await openApp(page, '/', { now: '2027-02-09T17:52:00+06:00' });
  await expect(page.getByTestId('fasting-card')).toContainText("It is time for today's iftar (5:52 PM).");
});

test('a forbidden period explains itself', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('period-forbiddenZawal').click();
  await expect(page.getByRole('dialog')).toContainText('the 5 minutes before Dhuhr');
});

test('times under the midnight sun are marked approximate', async ({ page }) => {
  await openApp(page, '/', { place: 'tromso', now: '2027-06-21T10:00:00Z' });
  await expect(getTime(page, 'maghrib')).toContainText('(approximate)');
});

test('a date outside the Hijri table still has times', async ({ page }) => {
  await openApp(page, '/', { now: '2090-01-15T10:00:00+06:00' });
  await expect(page.getByTestId('hijri-date')).toHaveText('This date is outside the Hijri table');
  await expect(getTime(page, 'dhuhr')).toHaveText('12:08 PM');
});

test.describe('on a phone in Riyadh', () => {
  test.use({ timezoneId: 'Asia/Riyadh' });

  test("Dhaka's date and clock times are shown, with its UTC offset", async ({ page }) => {
    await openApp(page, '/', { now: '2027-01-14T23:00:00+03:00' });
    await expect(page.getByTestId('hero')).toContainText(/15 January 2027.*Dhaka time \(UTC\+6\).*Fajr · 5:24 AM/);
  });
});

test('the language and theme survive a restart', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'বাংলা' }).click();
  await restartApp(page, '/settings');
  await expect(page.getByRole('radio', { name: 'গাঢ়' })).toBeChecked();
});
