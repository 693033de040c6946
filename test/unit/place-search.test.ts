import { createPlaceDirectory } from '@/lib/adapters/sqlite/place-directory';
import { createPlaceSearch } from '@/lib/adapters/sqlite/place-search';
import { MAX_PLACE_RESULTS } from '@/lib/domain/search/place-query';

import { openBuiltContentDatabase } from '../stand-ins/node-database';

const database = openBuiltContentDatabase();
const placeSearch = createPlaceSearch(database);

afterAll(() => database.closeAsync());

async function findFirst(query: string) {
  const [place] = await placeSearch.search(query);
  return place;
}

test.each([
  ['london', 'London', 'GB'],
  ['lon', 'London', 'GB'],
  ['রিয়াদ', 'Riyadh', 'SA'],
  ['riyadh', 'Riyadh', 'SA'],
  ['Mecca', 'Makkah', 'SA'],
  ['makkah', 'Makkah', 'SA'],
  ['calcutta', 'Kolkata', 'IN'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['দোহা', 'Doha', 'QA'],
  ['নিউ ইয়র্ক', 'New York', 'US'],
  ['york', 'York', 'GB'],
  ['janeiro', 'Rio de Janeiro', 'BR'],
  ['saint louis', 'St. Louis', 'US'],
  ['kiev', 'Kyiv', 'UA'],
  ['ব্রিস্টল', 'Bristol', 'GB'],
  ['কাতার', 'Doha', 'QA'],
])('%j finds %s (%s) first', async (query, name, country) => {
  expect(await findFirst(query)).toMatchObject({ name: { en: name }, country, district: null, source: 'search' });
});

test.each([
  ['coxs bazar', 'coxs-bazar'],
  ['Cox’s Bazar', 'coxs-bazar'],
  ['CHITTAGONG ', 'chattogram'],
  ['Comilla', 'cumilla'],
  ['Jessore', 'jashore'],
  ['Barisal', 'barishal'],
  ['Bogra', 'bogura'],
  ['Bogura', 'bogura'],
  ['বগুড়া', 'bogura'],
  ['ঢাকা জেলা', 'dhaka'],
  ['Sylhet, Bangladesh', 'sylhet'],
  ['borishal', 'barishal'],
  ['kumilla', 'cumilla'],
  ['Sherpur', 'sherpur'],
  ['Sherpur, Bogra', 'bogura'],
  ['টেকনাফ', 'coxs-bazar'],
  ['Benapole', 'jashore'],
  ['d', 'dhaka'],
])('%j finds the district %s first', async (query, district) => {
  expect(await findFirst(query)).toMatchObject({ id: `district:${district}`, district, source: 'district' });
});

test.each([
  ['london, canada', 'Ontario, Canada'],
  ['london ontario', 'Ontario, Canada'],
  ['লন্ডন, কানাডা', 'Ontario, Canada'],
  ['london uk', 'England, United Kingdom'],
  ['london,', 'England, United Kingdom'],
  ['birmingham united states', 'Alabama, United States'],
  ['paris, tx, usa', 'Texas, United States'],
  ['hyderabad, pak', 'Sindh, Pakistan'],
])('%j finds the city in %s', async (query, region) => {
  expect((await findFirst(query)).region.en).toBe(region);
});

test('every listed place is the first result for each of its names', async () => {
  const directory = createPlaceDirectory(database);
  for (const place of [...(await directory.listDistricts()), ...(await directory.listSuggestedCities())]) {
    expect(await findFirst(place.name.bn)).toEqual(place);
    expect(await findFirst(place.name.en)).toEqual(place);
  }
});

test('a district found through an upazila names that upazila', async () => {
  expect(await findFirst('Savar')).toMatchObject({
    name: { bn: 'ঢাকা' },
    region: { en: 'District that includes Savar' },
    lat: 23.7231,
    lon: 90.4086,
  });
});

test.each([
  ['Kurigram', 'Asia/Dhaka'],
  ['Agartala', 'Asia/Kolkata'],
  ['Kashgar', 'Asia/Shanghai'],
  ['Kyiv', 'Europe/Kiev'],
])('%s is in %s', async (query, timeZone) => {
  expect((await findFirst(query)).tz).toBe(timeZone);
});

test.each([
  ['Kolkata', 'পশ্চিমবঙ্গ, ভারত'],
  ['Lyon', 'ফ্রান্স'],
])('the Bangla region of %s is %s', async (query, region) => {
  expect((await findFirst(query)).region.bn).toBe(region);
});

test.each(['s', 'sa', 'san', 'ক'])('%j fills the result limit with distinct places', async (query) => {
  const ids = (await placeSearch.search(query)).map((place) => place.id);
  expect(ids).toHaveLength(MAX_PLACE_RESULTS);
  expect(new Set(ids).size).toBe(MAX_PLACE_RESULTS);
});

test.each(['', '  ', ',', '%', '_', '____', "'", '"', '\\', '🕌', "zzqx' OR '1'='1"])(
  '%j finds nothing',
  async (query) => {
    expect(await placeSearch.search(query)).toEqual([]);
  },
);

test('a pasted paragraph finds nothing', async () => {
  expect(await placeSearch.search('lorem ipsum, '.repeat(2000))).toEqual([]);
});

test.each(['s', 'san', 'london, canada', 'borishal'])('%j scans no table', async (query) => {
  const planSteps: string[] = [];
  const explainingDatabase = {
    ...database,
    async getAllAsync(sql, parameters) {
      const plan = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps.push(...plan.map((step) => step.detail));
      return database.getAllAsync(sql, parameters);
    },
  };

  await createPlaceSearch(explainingDatabase).search(query);

  expect(planSteps).toContain('SEARCH place_keys USING PRIMARY KEY (key_type=? AND key>? AND key<?)');
  expect(planSteps.join()).not.toContain('SCAN');
});
