import { expect, getScreen } from './app';

/** The space above each verse card. */
const VERSE_GAP = 12;

export function getVerse(page, verseKey) {
  return getScreen(page).getByTestId(`verse-${verseKey}`);
}

export function getVerseList(page) {
  return getScreen(page).getByTestId('verse-list');
}

export async function expectVerseAtTop(page, verseKey) {
  // The list is transparent until its initial scroll has finished.
  await expect(getVerseList(page).locator('..')).toHaveCSS('opacity', '1');
  await expect(async () => {
    const verseBox = await getVerse(page, verseKey).boundingBox();
    const listBox = await getVerseList(page).boundingBox();
    expect(verseBox.y - listBox.y).toBeCloseTo(VERSE_GAP, -1);
  }).toPass({ timeout: 15_000 });
}
