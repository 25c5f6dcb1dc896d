import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Estimate } from '@withmeals/contract';
import { useState } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { fetchEstimate } from '@/services/apiClient';

import { queryKeys } from './queryKeys';

interface EstimateState {
  estimateQuery: UseQueryResult<Estimate>;
  requestedDescription: string | undefined;
  requestEstimate: (description: string) => void;
}

/** Sends a description only on `requestEstimate`. Unmounting aborts the request. */
export function useEstimate(): EstimateState {
  const { apiBaseUrl } = useServices();
  const [request, setRequest] = useState<{ description: string; attempt: number }>();

  const estimateQuery = useQuery({
    queryKey: [...queryKeys.estimate, request],
    queryFn: request
      ? ({ signal }) => fetchEstimate(apiBaseUrl, request.description, signal)
      : skipToken,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });

  return {
    estimateQuery,
    requestedDescription: request?.description,
    requestEstimate: (description) =>
      setRequest({ description, attempt: (request?.attempt ?? 0) + 1 }),
  };
}
