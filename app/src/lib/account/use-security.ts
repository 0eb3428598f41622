import type { SecurityOverview } from '@keepsake/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getClient } from '../../state/engine';
import { queryClient } from '../../state/queries';

const queryKey = ['session', 'security'];

export function useSecurity(): UseQueryResult<SecurityOverview> {
  return useQuery({ queryKey, queryFn: () => getClient().account.security() });
}

export function refreshSecurity(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}
