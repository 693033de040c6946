import { expect, openApp, restartApp, runSql, test } from './app';

test('a failed write is shown, and a retry stores the value', async ({ page }) => {
  await openApp(page, '/settings');
  await runSql(page, 'PRAGMA query_only = ON');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');

  await runSql(page, 'PRAGMA query_only = OFF');
  await page.getByRole('button', { name: 'Try again' }).click();
  await restartApp(page, '/settings');

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a user database from a newer release asks for an update', async ({ page }) => {
  await openApp(page);
  await runSql(page, 'PRAGMA user_version = 99');
  await page.goto('/');
  await expect(page.getByText('Update Prohor')).toBeVisible();
});

test('a user database that cannot be read is reported, and opens whole once it can', async ({ page }) => {
  await openApp(page);
  await runSql(page, 'ALTER TABLE locations RENAME TO unreadable');
  await page.goto('/');
  await expect(page.getByText('Your data could not be opened')).toBeVisible();

  await runSql(page, 'ALTER TABLE unreadable RENAME TO locations');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: 'Dhaka, change location' })).toBeVisible();
});

test('an unknown link has a page that leads to Home', async ({ page }) => {
  await openApp(page, '/no/such/page');
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page.getByTestId('next-prayer')).toBeVisible();
});

test('a second tab says that the first holds the database', async ({ page, context }) => {
  await openApp(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Prohor is open in another tab')).toBeVisible();
});

test('a bookmark opens its dua after the content database has been replaced', async ({ page }) => {
  await openApp(page, '/dua/before-sleep');
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await page.evaluate(() => window.runSql('PRAGMA user_version = 1', 'content.db'));
  await page.evaluate(() => window.runSql('ALTER TABLE duas RENAME TO old_duas', 'content.db'));

  await restartApp(page, '/bookmarks');
  await page.getByRole('link', { name: 'Before sleep' }).click();

  await expect(page.getByText('Bukhari 6324')).toBeVisible();
});
