import { closeSheet, expect, getScreen, openApp, openTab, restartApp, runSql, test } from './app';
import { expectVerseAtTop, getVerse, getVerseList } from './quran-reader';

async function submitVerseNumber(page, text) {
  await page.getByRole('textbox', { name: /^Verse number/ }).fill(text);
  await page.getByRole('button', { name: 'Go', exact: true }).click();
}

/** Scrolls up by `distance` and returns how far the top verse moved on screen. */
function measureScrollUp(page, distance) {
  return getVerseList(page).evaluate(async (list, scrollDistance) => {
    const getTop = (element) => element.getBoundingClientRect().top;
    const [topVerse] = [...list.querySelectorAll('[role=group]')]
      .filter((verse) => verse.getBoundingClientRect().bottom > getTop(list))
      .sort((first, second) => getTop(first) - getTop(second));
    const initialTop = getTop(topVerse);
    list.scrollTop -= scrollDistance;
    await new Promise((resolve) => setTimeout(resolve, 150));
    return Math.round(getTop(topVerse) - initialTop);
  }, distance);
}

test('acceptance check 11: offline, surah 1 shows 7 verses, each with its Bangla translation', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 2200 });
  await openApp(page);
  await page.context().setOffline(true);
  await openTab(page, 'Quran');
  await page.getByRole('link', { name: /^1 Al-Fatihah/ }).click();

  await expect(getVerseList(page).getByTestId('arabic')).toHaveText(Array(7).fill(/^[\u0600-\u06FF]/));
  await expect(getVerseList(page).getByTestId('translation')).toHaveText(Array(7).fill(/^[\u0980-\u09FF]/));
});

test('a search result opens the reader at its verse', async ({ page }) => {
  await openApp(page, '/quran');
  await page.getByRole('textbox').fill('রোজা');
  await page.getByRole('link', { name: /2:183/ }).click();
  await expectVerseAtTop(page, '2:183');
});

test('reading resumes at 2:282 after a restart', async ({ page }) => {
  await openApp(page, '/quran/2?verse=282');
  await expect.poll(() => runSql(page, 'SELECT verse FROM reading_position')).toEqual([{ verse: 282 }]);

  await restartApp(page, '/quran');
  await page.getByRole('link', { name: /Continue reading/ }).click();

  await expectVerseAtTop(page, '2:282');
});

test('the top verse stays at the top at the smallest and largest text size', async ({ page }) => {
  await openApp(page, '/quran/2?verse=282');
  for (const buttonName of ['Decrease Text size', 'Increase Text size']) {
    await page.getByRole('button', { name: 'Text size', exact: true }).click();
    const stepButton = page.getByRole('button', { name: buttonName });
    while (await stepButton.isEnabled()) await stepButton.click();
    await closeSheet(page);
    await expectVerseAtTop(page, '2:282');
  }
});

test('scrolling up into the longest verse does not jump', async ({ page }) => {
  await openApp(page, '/quran/2?verse=286');
  await expectVerseAtTop(page, '2:286');
  for (let stepIndex = 0; stepIndex < 12; stepIndex++) expect(await measureScrollUp(page, 500)).toBe(500);
});

test('Go to verse rejects a number outside the surah, then accepts Bangla digits', async ({ page }) => {
  await openApp(page, '/quran/2');
  await page.getByRole('button', { name: 'Go to verse' }).click();

  await submitVerseNumber(page, '287');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 1 to 286.');

  await submitVerseNumber(page, '২৫৫');
  await expectVerseAtTop(page, '2:255');
});

test('in a wide window, the rail opens another surah at its start', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 800 });
  await openApp(page, '/quran/2?verse=282');
  await page.getByRole('radio', { name: /An-Nisa/ }).click();
  await expect(getVerse(page, '4:1')).toBeInViewport();
  await expect(getScreen(page).getByTestId('basmala')).toBeInViewport();
});
