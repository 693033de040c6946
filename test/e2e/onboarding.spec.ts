import { expect, openApp, restartApp, test } from './app';

const FRESH_INSTALL = { place: null, lang: null };

function getFirstPlace(page) {
  return page.getByTestId('place-row').first();
}

test('acceptance check 1: a fresh install with Dhaka shows six times and a running countdown', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-15T09:00:00+06:00') });
  await openApp(page, '/', { ...FRESH_INSTALL, now: null });
  await page.getByRole('button', { name: 'জেলা বা শহর বেছে নিন' }).click();
  await page.getByText('ঢাকা', { exact: true }).click();
  await page.getByRole('button', { name: 'অনুমতি দিন' }).click();

  const times = page.getByTestId(/^time-(fajr|sunrise|dhuhr|asr|maghrib|isha)$/).getByTestId('start-time');
  await expect(times).toHaveText(['ভোর ৫:২৪', 'সকাল ৬:৪২', 'দুপুর ১২:০৮', 'বিকাল ৩:৫৭', 'সন্ধ্যা ৫:৩৩', 'সন্ধ্যা ৬:৫৩']);

  const countdown = page.getByTestId('next-prayer').getByRole('timer');
  await page.clock.pauseAt(new Date('2027-01-15T10:00:00+06:00'));
  await expect(countdown).toHaveText('০২:০৮:০০');
  await page.clock.runFor(1000);
  await expect(countdown).toHaveText('০২:০৭:৫৯');
});

test('acceptance check 12: a denied location opens the picker, and a district makes the app usable', async ({
  page,
}) => {
  await openApp(page, '/', { ...FRESH_INSTALL, gps: 'denied' });
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByRole('button', { name: 'Use GPS' }).click();
  await expect(page.getByText('Location permission was not given.')).toBeVisible();

  await page.getByRole('textbox', { name: 'District or city' }).fill('Bogra');
  await page.getByText('Bogura', { exact: true }).click();
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByRole('button', { name: 'Bogura, change location' })).toBeVisible();
  await expect(page.getByTestId('next-prayer')).toContainText('12:12 PM');
});

test.describe("with the browser's location", () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 24.9, longitude: 91.87, accuracy: 30 } });

  test('the real location adapter gives a named place that survives a restart', async ({ page }) => {
    await openApp(page, '/', { place: null });
    await page.getByRole('button', { name: 'Use GPS' }).click();
    await page.getByRole('button', { name: 'Not now' }).click();
    await restartApp(page);
    await expect(page.getByRole('button', { name: 'Sylhet, change location' })).toBeVisible();
  });
});

test('a deep link on a fresh install leads to onboarding', async ({ page }) => {
  await openApp(page, '/settings', { place: null });
  await expect(page.getByRole('button', { name: 'Choose district / city' })).toBeVisible();
});

test('an inaccurate fix keeps the saved place and shows a banner', async ({ page }) => {
  await openApp(page, '/settings', { gps: '24.9,91.87,9000' });
  await page.getByRole('button', { name: 'Use GPS' }).click();
  await expect(page.getByRole('alert')).toContainText('Using the last saved place, Dhaka.');
});

test('a place used earlier is saved and can be deleted', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Dhaka, change location' }).click();
  await page.getByRole('textbox', { name: 'District or city' }).fill('রিয়াদ');
  await expect(getFirstPlace(page)).toContainText('Riyadh');
  await getFirstPlace(page).click();

  await page.getByRole('button', { name: 'Riyadh, change location' }).click();
  await page.getByRole('button', { name: 'Delete Dhaka' }).click();

  await expect(page.getByRole('button', { name: 'Delete Dhaka' })).toBeHidden();
});
