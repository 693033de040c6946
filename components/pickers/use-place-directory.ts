import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/lib/hooks/use-services';

export function usePlaceDirectory() {
  const { placeDirectory } = useServices();
  return useQuery({
    queryKey: ['placeDirectory'],
    queryFn: () => Promise.all([placeDirectory.listDistricts(), placeDirectory.listSuggestedCities()]),
  });
}
