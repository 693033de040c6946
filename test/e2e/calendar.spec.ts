import {
  changeSetting,
  closeSheet,
  expect,
  getPendingAlarms,
  getScreen,
  goBack,
  openApp,
  openFromMore,
  openTab,
  test,
} from './app';

function getDayCell(page, dateText) {
  return page.getByTestId('month-grid').getByRole('button', { name: `, ${dateText},` });
}

test('acceptance check 5: a Hijri offset of +1 moves every date of the calendar forward', async ({ page }) => {
  async function readHijriDays(offsetOption) {
    await changeSetting(page, 'hijriOffset', offsetOption);
    await openFromMore(page, /^Calendar/);
    await expect(page.getByTestId('hijri-day')).toHaveCount(42);
    const hijriDays = await page.getByTestId('hijri-day').allTextContents();
    await goBack(page);
    return hijriDays;
  }
  await openApp(page, '/more');

  const daysAtZero = await readHijriDays('0');
  const daysAtPlusOne = await readHijriDays('+1');

  expect(daysAtPlusOne).toEqual([...daysAtZero.slice(1), '30']);
});

test('a change of Asr school moves Asr on Home, in the calendar and in the pending alarm', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('time-asr').click();
  await page.getByRole('dialog').getByRole('switch').click();
  await closeSheet(page);

  await changeSetting(page, 'asrSchool', 'Standard');

  await expect.poll(async () => (await getPendingAlarms(page))[0].at).toBe(Date.parse('2027-01-15T15:12:00+06:00'));
  await openTab(page, 'Home');
  await expect(getScreen(page).getByTestId('time-asr')).toContainText('3:12 PM');
  await openFromMore(page, /^Calendar/);
  await getDayCell(page, '15 January 2027').click();
  await expect(page.getByTestId('day-details').getByTestId('time-asr')).toContainText('3:12 PM');
});

test('the month picker opens a month, named in all three calendars', async ({ page }) => {
  await openApp(page, '/calendar');

  await page.getByRole('button', { name: 'Choose month and year' }).click();
  await page.getByRole('button', { name: 'Decrease year' }).click();
  await page.getByRole('radio', { name: 'March' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('month-title')).toHaveText('March 2026');
  await expect(page.getByText('Ramadan – Shawwal 1447 AH')).toBeVisible();
  await expect(page.getByText('Falgun – Chaitra 1432 Bangla')).toBeVisible();
  await expect(page.getByTestId('marked-days')).toContainText(/Eid al-Fitr\s*Sat, 21 Mar/);
});

test("from a clock after the Hijri table, the previous month is the table's last", async ({ page }) => {
  await openApp(page, '/calendar', { now: '2090-01-15T10:00:00+06:00' });
  await expect(page.getByRole('alert')).toContainText("outside the app's Hijri table");

  await page.getByRole('button', { name: 'Previous month' }).click();

  await expect(page.getByTestId('month-title')).toHaveText('November 2077');
  await expect(page.getByRole('button', { name: 'Next month' })).toBeDisabled();
});
