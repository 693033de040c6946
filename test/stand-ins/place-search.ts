import type { Place } from '@/lib/domain/place/place';
import { foldText } from '@/lib/domain/search/fold';
import type { PlaceSearch } from '@/lib/ports/place-search';

const FIXED_PLACES: Place[] = [
  {
    id: 'district:dhaka',
    name: { bn: 'ঢাকা', en: 'Dhaka' },
    region: { bn: 'ঢাকা বিভাগ', en: 'Dhaka Division' },
    country: 'BD',
    district: 'dhaka',
    lat: 23.7231,
    lon: 90.4086,
    tz: 'Asia/Dhaka',
    source: 'district',
  },
  {
    id: 'city:2643743',
    name: { bn: 'লন্ডন', en: 'London' },
    region: { bn: 'ইংল্যান্ড, যুক্তরাজ্য', en: 'England, United Kingdom' },
    country: 'GB',
    district: null,
    lat: 51.5085,
    lon: -0.1257,
    tz: 'Europe/London',
    source: 'search',
  },
];

interface FakePlaceSearch extends PlaceSearch {
  /** What the next searches do. With `hang`, the promise never settles. */
  behavior: 'resolve' | 'throw' | 'hang';
}

export function createFakePlaceSearch(places = FIXED_PLACES): FakePlaceSearch {
  const placeSearch: FakePlaceSearch = {
    behavior: 'resolve',
    async search(query) {
      if (placeSearch.behavior === 'throw') throw new TypeError('Network request failed');
      if (placeSearch.behavior === 'hang') return new Promise(() => {});
      const prefix = foldText(query);
      if (prefix === '') return [];
      return places.filter((place) => Object.values(place.name).some((name) => foldText(name).startsWith(prefix)));
    },
  };
  return placeSearch;
}
