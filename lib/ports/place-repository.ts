import type { Place } from '@/lib/domain/place/place';
import type { Instant } from '@/lib/domain/time/instant';

export interface PlaceRepository {
  /** `saved` has the most recently used first. `current` is null before onboarding. */
  loadPlaces(): Promise<{ current: Place | null; saved: Place[] }>;
  saveCurrentPlace(place: Place, updatedAt: Instant): Promise<void>;
  deletePlace(id: string): Promise<void>;
}
