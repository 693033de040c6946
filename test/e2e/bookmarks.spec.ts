import { openApp, restartApp, test } from './app';
import { expectVerseAtTop, getVerse } from './quran-reader';

test('a verse bookmarked by a long press opens from Bookmarks after a restart', async ({ page }) => {
  await openApp(page, '/quran/2?verse=282');
  await expectVerseAtTop(page, '2:282');
  const verse = getVerse(page, '2:282');
  await page.mouse.move(180, 400);
  await page.mouse.down();
  await verse.getByRole('button', { name: 'Remove bookmark' }).waitFor();
  await page.mouse.up();

  await restartApp(page, '/bookmarks');
  await page.getByRole('link', { name: /^Surah Al-Baqarah 2:282/ }).click();

  await expectVerseAtTop(page, '2:282');
});
