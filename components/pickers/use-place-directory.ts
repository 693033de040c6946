import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/hooks/use-services';

/** The districts and the suggested cities. */
export function usePlaceDirectory() {
  const { placeDirectory } = useServices();
  return useQuery({
    queryKey: ['placeDirectory'],
    queryFn: () => Promise.all([placeDirectory.listDistricts(), placeDirectory.listSuggestedCities()]),
  });
}
