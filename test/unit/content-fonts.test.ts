import { openBuiltContentDatabase } from '../stand-ins/node-database';
import { listMissingCharacters } from '../support/font-coverage';

const ARABIC_FONT = '@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf';

const arabicTexts: string[] = [];
const otherTexts: string[] = [];

function collectTexts(node: object): void {
  for (const [key, value] of Object.entries(node)) {
    if (key === 'arabic') arabicTexts.push(value);
    else if (typeof value === 'string') otherTexts.push(value);
    else if (value !== null) collectTexts(value);
  }
}

beforeAll(async () => {
  const database = openBuiltContentDatabase();
  for (const table of ['duas', 'dua_categories', 'articles']) {
    const rows = await database.getAllAsync(`SELECT document FROM ${table}`, []);
    for (const { document } of rows) collectTexts(JSON.parse(document));
  }
  await database.closeAsync();
});

test('the Arabic font has every Arabic character of the duas and articles', () => {
  expect(listMissingCharacters(ARABIC_FONT, arabicTexts.join(''))).toEqual([]);
});

test.each(['400Regular', '600SemiBold', '700Bold'])('the %s interface font has every other character', (weight) => {
  const fontModule = `@expo-google-fonts/noto-sans-bengali/${weight}/NotoSansBengali_${weight}.ttf`;
  expect(listMissingCharacters(fontModule, otherTexts.join(''))).toEqual([]);
});
