import { closeSheet, expect, getScreen, goBack, openApp, test } from './app';

test("Home's card opens the start, end and duration of Ishraq and Chasht", async ({ page }) => {
  await openApp(page);
  await page.getByTestId('duha-card').getByRole('link').click();
  await expect(page.getByTestId('duha-ishraq')).toContainText(/6:57 AM.*12:03 PM.*5 h 6 min/);
  await expect(page.getByTestId('duha-chasht')).toContainText(/9:26 AM.*12:03 PM.*2 h 37 min/);
});

test('the state changes from sunrise to Ishraq with no touch', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-15T06:56:59+06:00');
  await openApp(page, '/duha', { now: null });
  const hero = page.getByTestId('duha-hero');
  await expect(hero).toContainText(/Sunrise: do not pray yet.*Ishraq in00:00:01/);

  await page.clock.setFixedTime('2027-01-15T06:57:00+06:00');

  await expect(hero).toContainText(/Duha is open: Ishraq.*Chasht begins in02:29:00/);
});

test('after sunrise, Home counts down to Ishraq beside the countdown to Dhuhr', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-15T06:47:00+06:00');
  await openApp(page, '/', { now: null });
  await expect(page.getByTestId('current-period')).toContainText(/Prayer is forbidden now.*Ishraq in00:10:00/);
  await expect(page.getByTestId('duha-card')).toContainText('Ishraq in00:10:00');
  await expect(page.getByTestId('next-prayer')).toContainText(/Dhuhr.*05:21:00/);
});

test('the wait setting moves Ishraq and the end of the forbidden period together', async ({ page }) => {
  await openApp(page, '/duha');
  await page.getByRole('button', { name: /^Wait after sunrise/ }).click();
  await page.getByRole('button', { name: 'Increase Wait after sunrise' }).click();
  await closeSheet(page);

  await expect(page.getByTestId('sun-chart')).toContainText('6:58 AM');
  await expect(page.getByTestId('explanation-ishraq')).toContainText('6:58 AM16 min after sunrise');
  await expect(page.getByRole('row', { name: /^Today/ })).toContainText('6:58');
  await goBack(page);
  await expect(page.getByTestId('period-forbiddenSunrise')).toContainText('6:42 AM – 6:58 AM');
});

test("today's times are shared as text", async ({ page }) => {
  await openApp(page, '/duha');
  await page.getByRole('button', { name: 'Share' }).click();
  const expectedLines = [
    'Duha prayer · Dhaka',
    'Friday, 15 January 2027',
    'No prayer: 6:42 AM – 6:57 AM',
    'Ishraq: 6:57 AM – 12:03 PM',
    'Chasht: 9:26 AM – 12:03 PM',
    'Dahwa kubra: 11:27 AM',
    'No prayer: 12:03 PM – 12:08 PM',
  ];
  await expect(page.getByTestId('share-sheet')).toContainText(expectedLines.join('\n'));
});

test('the table has 30 days, from tomorrow once Duha is over', async ({ page }) => {
  await openApp(page, '/duha', { now: '2027-01-15T15:00:00+06:00' });
  const dayRows = page.getByRole('row').filter({ has: page.getByRole('cell') });
  await expect(dayRows).toHaveCount(30);
  await expect(dayRows.first().getByRole('cell')).toHaveText(['Sat, 16 Jan', '6:57', '9:26', '12:03']);
});

test('the waiting state links to the morning duas', async ({ page }) => {
  await openApp(page, '/duha', { now: '2027-01-15T06:00:00+06:00' });
  await getScreen(page).getByRole('link', { name: 'Read the morning duas' }).click();
  await expect(page).toHaveURL(/\/duas\/masnun\?group=morning-evening/);
});

test('the hero links to the guide', async ({ page }) => {
  await openApp(page, '/duha');
  await getScreen(page).getByRole('link', { name: 'How to pray Duha' }).click();
  await expect(page).toHaveURL(/\/learn\/duha/);
});
