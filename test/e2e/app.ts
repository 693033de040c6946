import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails any test in which the page throws, or makes a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`Network request to ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

const DEFAULT_SCENARIO = { place: 'dhaka', lang: 'en', now: '2027-01-15T10:00:00+06:00' };

/** Opens `path` with the dev entry's parameters. A parameter set to null is left out. */
export async function openApp(page, path = '/', scenario = {}) {
  const parameters = Object.entries({ ...DEFAULT_SCENARIO, ...scenario }).filter(([, value]) => value !== null);
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams(parameters)}`);
  await page.getByRole('heading', { level: 1 }).waitFor({ timeout: 45_000 });
}

/** Loads the app again from what it has stored, as after it was killed. */
export async function restartApp(page, path = '/', scenario = {}) {
  await page.evaluate(() => window.waitForWrites());
  await openApp(page, path, { place: null, lang: null, ...scenario });
}

export function runSql(page, sql) {
  return page.evaluate((statement) => window.runSql(statement), sql);
}

export function getPendingAlarms(page) {
  return page.evaluate(() => window.pendingAlarms());
}

/** The screen in front. Screens behind it stay in the DOM. */
export function getScreen(page) {
  return page.getByRole('main');
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function openFromMore(page, name) {
  await openTab(page, 'More');
  await page.getByRole('button', { name }).click();
}

export async function goBack(page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

export async function closeSheet(page) {
  await page.getByRole('button', { name: 'Close', exact: true }).click();
}

/** From a tab, picks `option` for the setting `key`, and returns to the More tab. */
export async function changeSetting(page, key, option) {
  await openFromMore(page, /^Settings/);
  await page.getByTestId(`setting-${key}`).click();
  await page
    .getByRole('radio')
    .filter({ has: page.getByText(option, { exact: true }) })
    .click();
  await closeSheet(page);
  await goBack(page);
}
