import { changeSetting, closeSheet, expect, getPendingAlarms, getScreen, openApp, openTab, test } from './app';

function getRow(page, dateText) {
  return page.getByRole('row', { name: `, ${dateText},` });
}

function selectMode(page, name) {
  return page.getByRole('radio', { name }).click();
}

test("Dhaka's Ramadan 1448 has computed rows from 9 February and a provisional 30th", async ({ page }) => {
  await openApp(page, '/fasting');
  const rows = page.getByRole('row');

  await expect(page.getByText('25 days to Ramadan')).toBeVisible();
  await expect(page.getByTestId('fasting-basis')).toContainText('no official table for 1448');
  await expect(rows.first().getByRole('cell')).toHaveText(['1', '1 Ramadan', /^9 Feb\s*Tue$/, '5:18', '5:52']);
  await expect(rows.nth(29)).toContainText('Eid if the moon is sighted, otherwise the 30th fast');
});

test('the countdown, Home and the alarms use an official row, with no precaution added', async ({ page }) => {
  await openApp(page, '/fasting', { now: '2026-02-19T16:57:01+06:00' });
  await page.getByTestId('time-iftar').click();
  await page.getByRole('dialog').getByRole('switch').click();
  await closeSheet(page);
  await changeSetting(page, 'precautionMin', '10 min');

  // The sheet's iftar is 17:58, about 61 minutes after `now`. The precaution would make it 71.
  for (const tabName of ['Fasting', 'Home']) {
    await openTab(page, tabName);
    const card = getScreen(page).getByTestId(tabName === 'Home' ? 'fasting-card' : 'next-fast');
    await expect(card.getByTestId('start-time')).toHaveText(['5:12 AM', '5:58 PM']);
    await expect(card.getByRole('timer')).toHaveText(/^(01:00|00:5\d):/);
    await expect(card).toContainText('Official calendar');
  }
  await expect.poll(async () => (await getPendingAlarms(page))[0].at).toBe(Date.parse('2026-02-19T17:58:00+06:00'));
});

test('with the official calendar switched off, the shared Ramadan is called computed', async ({ page }) => {
  await openApp(page, '/fasting', { now: '2026-02-19T10:00:00+06:00' });
  await expect(page.getByTestId('fasting-basis')).toContainText('published times');

  await page.getByRole('switch', { name: 'Official calendar' }).click();
  await page.getByRole('button', { name: 'Share the Ramadan timetable' }).click();

  await expect(page.getByTestId('share-sheet')).toContainText(/Dhaka.*Ramadan 1447.*30\. Fri, 20 Mar.*are computed/s);
});

test('acceptance check 3: a precaution of 3 minutes moves sehri and iftar in both tables', async ({ page }) => {
  await openApp(page, '/fasting');
  const expectations = [
    { option: 'Off', ramadan: /5:18\s*5:50$/, year: /5:23\s*5:33$/ },
    { option: '3 min', ramadan: /5:15\s*5:53$/, year: /5:20\s*5:36$/ },
  ];

  for (const { option, ramadan, year } of expectations) {
    await changeSetting(page, 'precautionMin', option);
    await openTab(page, 'Fasting');
    await selectMode(page, 'Ramadan');
    await expect(getRow(page, '9 February 2027')).toHaveText(ramadan);
    await selectMode(page, 'Full year');
    await expect(getRow(page, '15 January 2027')).toHaveText(year);
  }
});

test('acceptance check 5: a Hijri offset of +1 moves every date of the full year forward', async ({ page }) => {
  async function readHijriDates(offsetOption) {
    await changeSetting(page, 'hijriOffset', offsetOption);
    await openTab(page, 'Fasting');
    await expect(page.getByRole('row')).toHaveCount(31);
    return page.getByRole('row').locator('[role="cell"]:nth-child(2)').allTextContents();
  }
  await openApp(page, '/fasting');
  await selectMode(page, 'Full year');

  const datesAtZero = await readHijriDates('0');
  const datesAtPlusOne = await readHijriDates('+1');

  expect(datesAtPlusOne).toEqual([...datesAtZero.slice(1), "24 Sha'ban"]);
});

test("the shortcut scrolls to today's row, under the table's head", async ({ page }) => {
  await openApp(page, '/fasting', { now: '2027-08-25T10:00:00+06:00' });

  await page.getByRole('button', { name: "Today's row" }).click();

  await expect(page.getByTestId('today-row')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('fasting-table-head')).toBeInViewport({ ratio: 1 });
});
