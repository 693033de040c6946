import type { LocalizedText } from '@/lib/domain/text/language';

import { groupBy } from '../group-by';
import { readCsv, splitAliases } from '../read-csv';
import { isCapital, readGeoNamesCities, type GeoNamesCity } from './geonames';
import { CITY_ID_PREFIX, type PlaceRecord } from './place-record';
import { getCountryName, getRegionName, listCountryAliases } from './regions';
import { findTimeZone } from './time-zones';

type CityNameRow = Record<'geonames_id' | 'country' | 'name_en' | 'name_bn' | 'aliases' | 'suggested', string>;

interface CityContext {
  /** Another city of the same country has the same name. */
  hasDuplicateName: boolean;
  isListedForCountry: boolean;
}

const BANGLA_NAME_BONUS = 100;
const SUGGESTED_BONUS = 170;
const CITIES_LISTED_PER_COUNTRY = 10;
const MIN_POPULATION_FOR_LATIN_ALTERNATES = 500_000;

const BANGLA_NAME_PATTERN = /^[\u0980-\u09FF]/;
/** One capitalised word, which excludes GeoNames' airport codes, nicknames and machine transliterations. */
const LATIN_NAME_PATTERN = /^[A-Z][a-z]{4,9}$/;

function listAlternateNames(city: GeoNamesCity): string[] {
  const isMajorCity = isCapital(city) || city.population >= MIN_POPULATION_FOR_LATIN_ALTERNATES;
  return city.alternateNames
    .split(',')
    .filter((name) => BANGLA_NAME_PATTERN.test(name) || (isMajorCity && LATIN_NAME_PATTERN.test(name)));
}

function getStateAbbreviation(city: GeoNamesCity): string {
  return city.country === 'US' ? city.regionCode.replace('US.', '') : '';
}

/** In Bangla, a region with no Bangla name appears only where it distinguishes cities with the same name. */
function formatRegion(region: LocalizedText, country: LocalizedText, hasDuplicateName: boolean): LocalizedText {
  const banglaRegion = region.bn || (hasDuplicateName ? region.en : '');
  return {
    bn: [banglaRegion, country.bn].filter(Boolean).join(', '),
    en: [region.en, country.en].filter(Boolean).join(', '),
  };
}

function toCityRecord(city: GeoNamesCity, { hasDuplicateName, isListedForCountry }: CityContext): PlaceRecord {
  const region = getRegionName(city.regionCode);
  const country = getCountryName(city.country);
  const countryNames = [country.en, country.bn, ...listCountryAliases(city.country)];
  return {
    id: `${CITY_ID_PREFIX}${city.id}`,
    geoNamesId: Number(city.id),
    name: { bn: city.name, en: city.name },
    region: formatRegion(region, country, hasDuplicateName),
    country: city.country,
    district: null,
    lat: city.lat,
    lon: city.lon,
    tz: findTimeZone(city),
    score: Math.round(100 * Math.log10(city.population + 1)),
    searchNames: [city.name],
    alternateNames: listAlternateNames(city),
    countrySearchNames: isListedForCountry ? countryNames : [],
    qualifiers: [region.en, region.bn, getStateAbbreviation(city), city.country, ...countryNames, 'city শহর'],
    canNameFix: true,
  };
}

/** `cities` are those of one country, largest first. */
function toCountryRecords(cities: GeoNamesCity[]): PlaceRecord[] {
  const largestCities = cities.slice(0, CITIES_LISTED_PER_COUNTRY);
  return groupBy(cities, (city) => city.name).flatMap((sameNameCities) =>
    sameNameCities.map((city) =>
      toCityRecord(city, {
        hasDuplicateName: sameNameCities.length > 1,
        isListedForCountry: isCapital(city) || largestCities.includes(city),
      }),
    ),
  );
}

function applyNameRow(record: PlaceRecord, row: CityNameRow, position: number): PlaceRecord {
  const isSuggested = row.suggested === 'yes';
  return {
    ...record,
    name: { bn: row.name_bn, en: row.name_en },
    score: record.score + (isSuggested ? SUGGESTED_BONUS : BANGLA_NAME_BONUS),
    searchNames: [...record.searchNames, row.name_en, row.name_bn, ...splitAliases(row.aliases)],
    list: isSuggested ? { name: 'suggested', position } : undefined,
  };
}

export function readWorldRecords(): PlaceRecord[] {
  const records = groupBy(readGeoNamesCities(), (city) => city.country).flatMap(toCountryRecords);
  const recordsById = new Map(records.map((record) => [record.id, record]));

  for (const [position, row] of readCsv<CityNameRow>('places/city-names.csv').entries()) {
    const record = recordsById.get(`${CITY_ID_PREFIX}${row.geonames_id}`);
    if (record?.country !== row.country) {
      throw new Error(`city-names.csv: no bundled city has geonames_id ${row.geonames_id} and country ${row.country}.`);
    }
    recordsById.set(record.id, applyNameRow(record, row, position));
  }
  return [...recordsById.values()];
}
