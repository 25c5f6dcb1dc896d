import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Database } from '@/db/database';
import { useServices } from '@/providers/ServicesContext';

import { queryKeys } from './queryKeys';

export function useOpenDatabase(): UseQueryResult<Database> {
  const { openDatabase } = useServices();
  // A static query ignores invalidation, so a restore or a deletion does not reopen the database.
  return useQuery({ queryKey: queryKeys.database, queryFn: openDatabase, staleTime: 'static' });
}
