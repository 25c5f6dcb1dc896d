import type { Topic } from '@withmeals/contract';
import { LRUCache } from 'lru-cache';

import type { TopicProvider } from './types';

const SUCCESS_TTL_MS = 24 * 60 * 60 * 1000;

/** Failures are cached too, to stay under the upstream's rate limit during an outage. */
const FAILURE_TTL_MS = 60 * 1000;

export function createCachedTopicProvider(provider: TopicProvider): TopicProvider {
  // The values are promises, so concurrent requests share one call. The API accepts one code.
  const cache = new LRUCache<string, Promise<Topic[]>>({ max: 1, ttl: SUCCESS_TTL_MS });

  function listTopics(conditionCode: string): Promise<Topic[]> {
    const cachedResult = cache.get(conditionCode);
    if (cachedResult !== undefined) {
      return cachedResult;
    }
    const result = provider.listTopics(conditionCode);
    cache.set(conditionCode, result);
    result.catch(() => cache.set(conditionCode, result, { ttl: FAILURE_TTL_MS }));
    return result;
  }

  return { listTopics };
}
