import { expect, getScreen, goBack, openApp, test } from './app';

function getDuaCards(page) {
  return getScreen(page).getByTestId('dua-card');
}

function getDuaTitle(page) {
  return page.getByRole('heading', { level: 2 });
}

/** Scrolls the virtualized list to its end, and returns the text of every card that it rendered. */
function collectCardTexts(page) {
  return getDuaCards(page)
    .first()
    .evaluate(async (firstCard) => {
      let list = firstCard;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      const texts = new Set();
      let previousOffset;
      while (list.scrollTop !== previousOffset) {
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => requestIdleCallback(resolve));
        for (const card of list.querySelectorAll('[data-testid="dua-card"]')) texts.add(card.textContent);
        previousOffset = list.scrollTop;
        list.scrollTop += list.clientHeight / 2;
      }
      return [...texts];
    });
}

test('acceptance check 10: 40 Rabbana lists exactly 40 duas', async ({ page }) => {
  await openApp(page, '/duas');
  await page.getByRole('link', { name: '40 Rabbana, 40 duas' }).click();
  expect(await collectCardTexts(page)).toHaveLength(40);
});

test('acceptance check 10: a bookmarked Rabbana dua is in Bookmarks until it is deleted there', async ({ page }) => {
  await openApp(page, '/duas');
  await page.getByRole('link', { name: '40 Rabbana' }).click();
  await getDuaCards(page).first().click();
  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  const title = await getDuaTitle(page).textContent();
  await goBack(page);
  await goBack(page);

  await page.getByRole('button', { name: 'Bookmarks' }).click();
  await expect(getScreen(page).getByText(title, { exact: true })).toBeVisible();

  await page.getByRole('button', { name: `Delete ${title}` }).click();
  await expect(getScreen(page).getByText(title, { exact: true })).toBeHidden();
});

test('Next follows the order of the search results', async ({ page }) => {
  await openApp(page, '/duas');
  await page.getByRole('textbox', { name: 'Search duas' }).fill('ghumanor dua');
  const [secondTitle] = (await getDuaCards(page).nth(1).innerText()).split('\n');
  await getDuaCards(page).first().click();
  await page.getByRole('link', { name: /^Next/ }).click();
  await expect(getDuaTitle(page)).toHaveText(secondTitle);
});

test('a dua that is in several groups pages within the group that it was opened from', async ({ page }) => {
  await openApp(page, '/duas/masnun?group=before-sleep');
  await expect(page.getByRole('heading', { name: 'Before sleep' })).toBeInViewport();
  await page.getByRole('link', { name: /^4 Surah al-Ikhlas/ }).click();
  await page.getByRole('link', { name: /^Previous/ }).click();
  await expect(page).toHaveURL('/dua/baqarah-ending?category=masnun&group=before-sleep');
});

test('Share passes the dua to the share sheet', async ({ page }) => {
  await openApp(page, '/dua/iftar');
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByTestId('share-sheet')).toContainText('Source: Abu Dawud 2357 (al-Albani: hasan)');
});

test('a dua said 100 times opens the tasbih with its count and title', async ({ page }) => {
  await openApp(page, '/dua/after-duha');
  const title = await getDuaTitle(page).textContent();
  await page.getByRole('button', { name: 'Count 100 on the tasbih' }).click();
  await expect(page.getByTestId('counter-picker')).toContainText(title);
  await expect(page.getByRole('radio', { name: '100' })).toBeChecked();
});
