import { expect, getScreen, goBack, openApp, openFromMore, test } from './app';

const ARTICLE_TITLES_BY_SECTION = {
  'Prayer rules': /wudu/i,
  Masail: 'Missed prayers',
  'Articles and Q&A': 'Why do the app and my mosque differ?',
  'Sunnah practices': 'Sleeping and waking',
  'Mistakes and superstitions': 'Must the intention be said in Arabic?',
};

test('an article opens from each section', async ({ page }) => {
  await openApp(page, '/learn');
  for (const [section, title] of Object.entries(ARTICLE_TITLES_BY_SECTION)) {
    await page.getByRole('link', { name: section }).click();
    await page.getByTestId('article-card').filter({ hasText: title }).first().click();
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(title);
    await expect(page.getByText('This article is in Bangla only.')).toBeVisible();
    await goBack(page);
    await goBack(page);
  }
});

test('an article found by search and bookmarked is in Bookmarks', async ({ page }) => {
  await openApp(page, '/learn');
  await page.getByRole('textbox', { name: 'Search articles' }).fill('chaster namaj');
  await page.getByTestId('article-card').first().click();
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await goBack(page);
  await goBack(page);

  await openFromMore(page, /^Bookmarks/);
  await expect(getScreen(page).getByText('Duha: Ishraq and Chasht')).toBeVisible();
});

test("the contents scroll to a section of the Duha guide's English body", async ({ page }) => {
  await openApp(page, '/learn/duha');
  await page.getByRole('button', { name: 'Contents' }).click();
  await page.getByRole('button', { name: 'Its virtues' }).click();
  await expect(page.getByRole('heading', { name: 'Its virtues' })).toBeInViewport();
});

test('al-Ikhlas inside the prayer has no repeat count', async ({ page }) => {
  await openApp(page, '/learn/two-rakahs');
  const duaBlock = page.getByTestId('dua-block-al-ikhlas');
  await expect(duaBlock).toContainText('Pronunciation');
  await expect(duaBlock).not.toContainText(/(three|3) times/i);
});
