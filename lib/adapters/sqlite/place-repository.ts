import type { Place } from '@/lib/domain/place/place';
import type { PlaceRepository } from '@/lib/ports/place-repository';

import { buildDelete, buildUpsert, type UserDatabase } from './user-database';

type LocationRow = Omit<Place, 'name' | 'region'> & Record<'nameBn' | 'nameEn' | 'regionBn' | 'regionEn', string>;

function toPlace({ nameBn, nameEn, regionBn, regionEn, ...columns }: LocationRow): Place {
  return { ...columns, name: { bn: nameBn, en: nameEn }, region: { bn: regionBn, en: regionEn } };
}

function toRow({ name, region, ...columns }: Place): LocationRow {
  return { ...columns, nameBn: name.bn, nameEn: name.en, regionBn: region.bn, regionEn: region.en };
}

export function createPlaceRepository(database: UserDatabase): PlaceRepository {
  return {
    async loadPlaces() {
      const [settings] = await database.readRows<{ locationId: string | null }>('SELECT locationId FROM settings');
      const rows = await database.readRows<LocationRow>(
        `SELECT id, nameBn, nameEn, regionBn, regionEn, country, district, lat, lon, tz, source
         FROM locations ORDER BY updatedAt DESC`,
      );
      const saved = rows.map(toPlace);
      return { saved, current: saved.find((place) => place.id === settings?.locationId) ?? null };
    },
    saveCurrentPlace: (place, updatedAt) =>
      database.commitStatements(
        buildUpsert('locations', { ...toRow(place), updatedAt }),
        buildUpsert('settings', { id: 1, locationId: place.id }),
      ),
    deletePlace: (id) => database.commitStatements(buildDelete('locations', id)),
  };
}
