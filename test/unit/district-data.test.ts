import { readDistrictData } from '@/scripts/data/districts/district-data';

test('reading one district gives the same data as reading all of them', () => {
  expect([...readDistrictData('rangpur').values()]).toEqual([readDistrictData().get('rangpur')]);
});
