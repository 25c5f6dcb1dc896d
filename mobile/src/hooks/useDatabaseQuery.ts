import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Orm } from '@/db/database';
import { useDatabase } from '@/providers/DatabaseContext';

export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  operation: (orm: Orm) => Promise<Result>,
  options?: Omit<UseQueryOptions<Result>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({ queryKey, queryFn: () => database.read(operation), ...options });
}
