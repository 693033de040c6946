import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { createTestRuntime } from '../support/test-runtime';

/** `entries` are `[type, refId]` pairs, the oldest first. */
async function renderBookmarks(...entries) {
  const { services, userDatabase } = await createTestRuntime();
  for (const [index, [type, refId]] of entries.entries()) {
    await services.bookmarks.saveBookmark({ id: `${type}:${refId}`, type, refId, createdAt: index });
  }
  return renderApp('/bookmarks', { userDatabase });
}

async function pressButton(name, container = screen) {
  await fireEvent.press(await container.findByRole('button', { name }));
}

async function findVerse(verseKey) {
  return within(await screen.findByTestId(`verse-${verseKey}`));
}

describe('the Quran tab', () => {
  test('a para opens at its first verse', async () => {
    await renderApp('/quran');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Paras' }));
    await fireEvent.press(await screen.findByText('Para 2'));
    expect(await screen.findByText('Para 2 · Verse 142/286')).toBeOnTheScreen();
  });

  test('a search without results says so', async () => {
    await renderApp('/quran');
    await fireEvent.changeText(screen.getByLabelText('Search Quran'), '115');
    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});

describe('the reader', () => {
  test.each(['/quran/999', '/quran/abc', '/quran/2?verse=287'])('%s is not found', async (path) => {
    await renderApp(path);
    expect(await screen.findByText('Page not found')).toBeOnTheScreen();
  });

  test.each([
    [1, 0],
    [2, 1],
    [9, 0],
  ])('surah %i has %i basmala headings', async (surah, expectedCount) => {
    await renderApp(`/quran/${surah}`);
    await findVerse(`${surah}:1`);
    expect(screen.queryAllByTestId('basmala')).toHaveLength(expectedCount);
  });

  test.each([
    [2000, { surah: 18, verse: 50 }],
    [10_000, { surah: 1, verse: 1 }],
  ])('after %i ms in another surah, the reading position is %j', async (durationMs, expected) => {
    const { services, userDatabase } = await createTestRuntime();
    await services.bookmarks.saveReadingPosition({ surah: 18, verse: 50 });
    await renderApp('/quran/1', { userDatabase });
    await findVerse('1:1');
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    expect(await services.bookmarks.loadReadingPosition()).toEqual(expected);
  });

  test('a verse of prostration is marked', async () => {
    await renderApp('/quran/96?verse=19');
    expect((await findVerse('96:19')).getByText('Sajda')).toBeOnTheScreen();
  });

  test('a verse is shared with its reference', async () => {
    const { services } = await renderApp('/quran/1');
    await pressButton('Share', await findVerse('1:2'));
    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('Surah Al-Fatihah 1:2'));
  });

  test('a bookmark whose write failed is stored by a retry', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { services, userDatabase } = await renderApp('/quran/1');
    await userDatabase.execAsync('PRAGMA query_only = ON');
    await pressButton('Bookmark', await findVerse('1:2'));
    await screen.findByText(/could not be saved/);

    await userDatabase.execAsync('PRAGMA query_only = OFF');
    await pressButton('Try again');

    expect(await services.bookmarks.listBookmarks()).toMatchObject([{ refId: '1:2' }]);
    warn.mockRestore();
  });
});

describe('Bookmarks', () => {
  test('lists verses, duas and articles, the newest first', async () => {
    await renderBookmarks(['dua', 'before-sleep'], ['verse', '2:255'], ['article', 'wudu']);
    await screen.findByText('Surah Al-Baqarah 2:255');
    const [first, second, third] = screen.getAllByRole('link');
    expect(first).toHaveTextContent(/wudu/i);
    expect(second).toHaveTextContent(/2:255/);
    expect(third).toHaveTextContent(/sleep/i);
  });

  test('Undo restores a deleted bookmark', async () => {
    const { services } = await renderBookmarks(['verse', '2:255']);
    await pressButton('Delete Surah Al-Baqarah 2:255');
    await screen.findByText('No bookmarks yet');
    await pressButton(/Undo/);
    expect(await screen.findByText('Surah Al-Baqarah 2:255')).toBeOnTheScreen();
    expect(await services.bookmarks.listBookmarks()).toMatchObject([{ refId: '2:255', createdAt: 0 }]);
  });

  test.each([
    ['verse', '2:287', 'Verse not available'],
    ['dua', 'removed-dua', 'Dua not available'],
    ['article', 'removed-article', 'Article not available'],
  ])('a bookmark whose %s is no longer in the content stays listed', async (type, refId, expectedTitle) => {
    await renderBookmarks([type, refId]);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a bookmark whose item is no longer in the content can be deleted', async () => {
    const { services } = await renderBookmarks(['dua', 'removed-dua']);
    await screen.findByText('Dua not available');
    await pressButton('Delete Dua');
    await screen.findByText('No bookmarks yet');
    expect(await services.bookmarks.listBookmarks()).toEqual([]);
  });
});
