import type { Item } from '@keepsake/core';
import { useQuery } from '@tanstack/react-query';
import { getClient } from '../../state/engine';

/** The table of towns is loaded only once `isWanted`. */
export function usePlaceName({ lat, lng }: Item, isWanted: boolean): string | null | undefined {
  return useQuery({
    queryKey: ['placeName', lat, lng],
    queryFn: () => getClient().search.placeName(lat!, lng!),
    enabled: isWanted && lat !== null && lng !== null,
    staleTime: Infinity,
  }).data;
}
