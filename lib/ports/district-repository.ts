import type { DistrictData } from '@/lib/domain/fasting/district-data';

export interface DistrictRepository {
  /** Null for an unknown `districtId`. */
  getDistrictData(districtId: string): Promise<DistrictData | null>;
}
