import { type Topic, TOPICS_TIMEOUT_MS } from '@withmeals/contract';

import { parseMedlinePlusFeed } from './medlinePlusFeed';
import type { TopicProvider } from './types';
import { ApiError } from '../errors';

/** Leaves 1 s of the app's timeout for the network between the phone and this server. */
const DEFAULT_TIMEOUT_MS = TOPICS_TIMEOUT_MS - 1000;

const ICD_10_CM_CODE_SYSTEM = '2.16.840.1.113883.6.90';

interface MedlinePlusOptions {
  endpointUrl: string;
  timeoutMs?: number;
}

/** Lists topics from MedlinePlus Connect, with one upstream request per call. */
export function createMedlinePlusProvider({
  endpointUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: MedlinePlusOptions): TopicProvider {
  async function listTopics(conditionCode: string): Promise<Topic[]> {
    const url = new URL(endpointUrl);
    url.searchParams.set('mainSearchCriteria.v.cs', ICD_10_CM_CODE_SYSTEM);
    url.searchParams.set('mainSearchCriteria.v.c', conditionCode);
    url.searchParams.set('knowledgeResponseType', 'application/json');

    const signal = AbortSignal.timeout(timeoutMs);
    let response: Response | undefined;
    try {
      response = await fetch(url, { signal });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`Unexpected HTTP status: ${response.status}`);
      }
      return parseMedlinePlusFeed(await response.json());
    } catch (error) {
      if (signal.aborted) {
        throw new ApiError(
          'upstream_timeout',
          `Health library request timed out after ${timeoutMs} ms`,
        );
      }
      throw new ApiError('upstream_error', 'Health library request failed or its feed is invalid', {
        cause: error,
        upstreamStatus: response?.status,
      });
    }
  }

  return { listTopics };
}
