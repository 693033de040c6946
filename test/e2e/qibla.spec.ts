import { expect, openApp, openFromMore, test } from './app';

test('acceptance check 8: the qibla bearing in Dhaka is 277° ±2°', async ({ page }) => {
  await openApp(page, '/qibla', { heading: '120' });
  await expect(page.getByTestId('qibla-bearing')).toContainText('278°');
});

test('without a magnetometer, Rangpur shows its bearing and distance as text', async ({ page }) => {
  await openApp(page, '/qibla', { place: 'rangpur' });
  await expect(page.getByTestId('qibla-static')).toContainText('275°');
  await expect(page.getByTestId('qibla-distance')).toContainText('5,032 km');
  await expect(page.getByTestId('qibla-dial')).toBeHidden();
});

test('in New York, the needle is corrected by 12.5° of declination', async ({ page }) => {
  await openApp(page, '/qibla', { place: 'new york', heading: '58.5' });
  await expect(page.getByText('Turn right', { exact: true })).toBeVisible();

  await page.evaluate(() => window.setHeading(71));

  await expect(page.getByText('Facing the qibla')).toBeVisible();
});

test('poor accuracy shows the calibration hint and keeps the needle', async ({ page }) => {
  await openApp(page, '/qibla', { heading: '120,1' });
  await expect(page.getByRole('alert')).toContainText('calibrate');
  await expect(page.getByTestId('qibla-dial')).toBeVisible();
});

test('with location refused, Qibla uses the chosen district without asking again', async ({ page }) => {
  await openApp(page, '/', { place: null, gps: 'denied', heading: '120' });
  await page.getByRole('button', { name: 'Use GPS' }).click();
  await page.getByTestId('place-row').first().waitFor({ timeout: 45_000 });
  await page.getByRole('textbox').fill('Bogra');
  await page.getByTestId('place-row').filter({ hasText: 'Bogura' }).first().click();
  await page.getByRole('button', { name: 'Not now' }).click();

  await openFromMore(page, 'Qibla');

  await expect(page.getByText('Turn right', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bogura, change location' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
