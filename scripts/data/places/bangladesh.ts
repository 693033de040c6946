import { readCsv } from '../read-csv';
import type { PlaceRecord } from './place-record';
import { type DistrictRow, listDistrictNames, readDistrictRows } from '../districts/district-rows';

type LocalityRow = Record<'district' | 'name_en' | 'name_bn', string>;
type UpazilaRow = LocalityRow & Record<'pcode' | 'lat' | 'lon', string>;

const DIVISIONS_BY_POPULATION = [
  'Dhaka',
  'Chattogram',
  'Rajshahi',
  'Rangpur',
  'Khulna',
  'Mymensingh',
  'Sylhet',
  'Barishal',
];

const DIVISION_SEAT_SCORE = 1000;
const DISTRICT_SCORE = 950;
const LOCALITY_SCORE = 620;
const UPAZILA_SCORE = 610;

const COMMON_QUALIFIERS = [
  'Bangladesh BD division district zila zilla jela upazila thana sadar city',
  'বাংলাদেশ বিভাগ জেলা উপজেলা থানা সদর শহর সিটি',
];

function compareDistricts(first: DistrictRow, second: DistrictRow): number {
  const getDivisionIndex = (row: DistrictRow) => DIVISIONS_BY_POPULATION.indexOf(row.division_en);
  return (
    getDivisionIndex(first) - getDivisionIndex(second) ||
    getDistrictScore(second) - getDistrictScore(first) ||
    first.name_bn.localeCompare(second.name_bn, 'bn')
  );
}

function getDistrictScore(row: DistrictRow): number {
  return row.name_en === row.division_en ? DIVISION_SEAT_SCORE : DISTRICT_SCORE;
}

function toDistrictRecord(row: DistrictRow, position: number): PlaceRecord {
  return {
    id: `district:${row.id}`,
    name: { bn: row.name_bn, en: row.name_en },
    region: { bn: `${row.division_bn} বিভাগ`, en: `${row.division_en} Division` },
    country: 'BD',
    district: row.id,
    lat: Number(row.lat),
    lon: Number(row.lon),
    tz: 'Asia/Dhaka',
    score: getDistrictScore(row),
    searchNames: listDistrictNames(row),
    qualifiers: [row.division_en, row.division_bn, ...COMMON_QUALIFIERS],
    canNameFix: true,
    list: { name: 'districts', position },
  };
}

/** The district as a search result for the locality's name. `region` explains the match. */
function toSearchRecord(row: LocalityRow, district: PlaceRecord, score: number): PlaceRecord {
  return {
    ...district,
    region: { bn: `${row.name_bn} এই জেলায়`, en: `District that includes ${row.name_en}` },
    score,
    searchNames: [row.name_en, row.name_bn],
    qualifiers: [...district.searchNames, ...district.qualifiers],
    canNameFix: false,
    list: undefined,
  };
}

/** The upazila at its own coordinates, for naming a GPS fix. */
function toFixRecord(row: UpazilaRow, district: PlaceRecord): PlaceRecord {
  const isDistrictTown = row.name_en === district.name.en;
  return {
    ...district,
    id: isDistrictTown ? district.id : `upazila:${row.pcode}`,
    name: { bn: row.name_bn, en: row.name_en },
    region: isDistrictTown ? district.region : { bn: `${district.name.bn} জেলা`, en: `${district.name.en} District` },
    lat: Number(row.lat),
    lon: Number(row.lon),
    searchNames: [],
    qualifiers: [],
    list: undefined,
  };
}

export function readBangladeshRecords(): PlaceRecord[] {
  const districts = readDistrictRows().sort(compareDistricts).map(toDistrictRecord);
  const upazilas = readCsv<UpazilaRow>('places/upazilas.csv');
  const localities = readCsv<LocalityRow>('places/localities.csv');

  function getDistrict(row: LocalityRow): PlaceRecord {
    const district = districts.find((record) => record.district === row.district);
    if (!district) throw new Error(`Unknown district id "${row.district}" in the row for ${row.name_en}.`);
    return district;
  }

  return [
    ...districts,
    ...localities.map((row) => toSearchRecord(row, getDistrict(row), LOCALITY_SCORE)),
    ...upazilas.map((row) => toSearchRecord(row, getDistrict(row), UPAZILA_SCORE)),
    ...upazilas.map((row) => toFixRecord(row, getDistrict(row))),
  ];
}
