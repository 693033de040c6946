import { AxeBuilder } from '@axe-core/playwright';

import { expect, getScreen, openApp, test } from './app';
import { findLayoutFaults } from './layout-audit';

/** `tap` is the test id of a control that opens a sheet. */
const VIEWS = [
  { path: '/' },
  { path: '/', tap: 'time-chasht' },
  { path: '/', tap: 'period-forbiddenSunset' },
  { path: '/', tap: 'place-chip' },
  { path: '/fasting' },
  { path: '/quran' },
  { path: '/duas' },
  { path: '/more' },
  { path: '/duha' },
  { path: '/calendar' },
  { path: '/quran/1' },
  { path: '/quran/999' },
  { path: '/duas/ruqyah' },
  { path: '/dua/after-prayer-tasbih' },
  { path: '/learn' },
  { path: '/learn/section/rules' },
  { path: '/learn/duha' },
  { path: '/qibla' },
  { path: '/tasbih' },
  { path: '/bookmarks' },
  { path: '/alarms' },
  { path: '/settings' },
  { path: '/settings', tap: 'setting-method' },
  { path: '/about' },
];

const SETUPS = [
  { width: 320, lang: 'bn', colorScheme: 'light', textPercent: 200 },
  { width: 320, lang: 'en', colorScheme: 'dark', textPercent: 200 },
  { width: 390, lang: 'bn', colorScheme: 'dark', textPercent: 100 },
  { width: 1100, lang: 'en', colorScheme: 'light', textPercent: 100 },
];

/** Resolves once `root` has no spinner and its element count has stopped changing. */
async function waitUntilSettled(root) {
  let previousCount;
  await expect
    .poll(
      async () => {
        const count = await root.locator('*').count();
        const isStable = count > 0 && count === previousCount;
        previousCount = count;
        return isStable && (await root.getByTestId('loading').count()) === 0;
      },
      { intervals: [150] },
    )
    .toBe(true);
}

async function auditView(page, root, name, { lang, textPercent }) {
  await waitUntilSettled(root);
  expect.soft(await root.evaluate(findLayoutFaults, lang), `layout of ${name}`).toEqual([]);
  // Roles, names and contrast do not depend on the text size.
  if (textPercent !== 100) return;
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
  expect.soft(descriptions, `accessibility of ${name}`).toEqual([]);
}

for (const setup of SETUPS) {
  const { width, lang, colorScheme, textPercent } = setup;

  test.describe(`${width} wide, ${lang}, ${colorScheme}, text at ${textPercent}%`, () => {
    test.use({ viewport: { width, height: 740 }, colorScheme });

    async function openWithTextSize(page, scenario) {
      await openApp(page, '/', { lang, ...scenario });
      await page.addStyleTag({ content: `html { font-size: ${textPercent}% }` });
    }

    test('onboarding is legible and accessible', async ({ page }) => {
      await openWithTextSize(page, { place: null });
      await auditView(page, getScreen(page), 'onboarding', setup);
    });

    test('every screen is legible and accessible', async ({ page }) => {
      test.slow();
      await openWithTextSize(page, { heading: 120 });
      for (const { path, tap } of VIEWS) {
        await page.evaluate((route) => window.openRoute(route), path);
        await page.waitForURL((url) => url.pathname === path);
        if (tap) await getScreen(page).getByTestId(tap).click();
        await auditView(page, tap ? page.getByRole('dialog') : getScreen(page), tap ?? path, setup);
        if (tap) await page.keyboard.press('Escape');
      }
    });
  });
}
