import { useQuery } from '@tanstack/react-query';
import type { Topic } from '@withmeals/contract';

import { listFreshTopics, replaceTopics } from '@/db/topics';
import { useDatabase } from '@/providers/DatabaseContext';
import { useServices } from '@/providers/ServicesContext';
import { fetchTopics } from '@/services/apiClient';

import { queryKeys } from './queryKeys';
import { useIsOffline } from './useIsOffline';

/** Returns the health library's topics, or none while offline, loading or failing. */
export function useTopics(): Topic[] {
  const database = useDatabase();
  const { apiBaseUrl } = useServices();
  const isOnline = useIsOffline() === false;

  const { data: topics = [] } = useQuery({
    queryKey: queryKeys.topics,
    enabled: isOnline,
    queryFn: async ({ signal }) => {
      const cachedTopics = await database.read((orm) => listFreshTopics(orm, Date.now()));
      if (cachedTopics.length > 0) return cachedTopics;

      const fetchedTopics = await fetchTopics(apiBaseUrl, signal);
      await database.write((orm) => replaceTopics(orm, fetchedTopics, Date.now()));
      return fetchedTopics;
    },
  });

  return isOnline ? topics : [];
}
