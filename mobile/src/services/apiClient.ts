import {
  CONDITION_CODE,
  type Estimate,
  ESTIMATE_PATH,
  ESTIMATE_TIMEOUT_MS,
  estimateRequestSchema,
  estimateResponseSchema,
  type Topic,
  TOPICS_PATH,
  TOPICS_TIMEOUT_MS,
  topicsResponseSchema,
} from '@withmeals/contract';
import axios, { type AxiosRequestConfig } from 'axios';

function createRequestConfig(
  baseUrl: string,
  timeoutMs: number,
  signal: AbortSignal,
): AxiosRequestConfig {
  return {
    baseURL: baseUrl,
    timeout: timeoutMs,
    // On iOS, `timeout` limits only the silence between packets; the signal limits the total.
    signal: AbortSignal.any([signal, AbortSignal.timeout(timeoutMs)]),
    // React Native stores and sends cookies by default, which could link a user's requests.
    withCredentials: false,
    // The URL cache of iOS would keep the request, with its description, on disk.
    headers: { 'Cache-Control': 'no-store' },
  };
}

/** Rejects on a timeout, a network error, a non-2xx status or an invalid body. */
export async function fetchEstimate(
  baseUrl: string,
  description: string,
  signal: AbortSignal,
): Promise<Estimate> {
  const body = estimateRequestSchema.parse({ description });
  const response = await axios.post<unknown>(
    ESTIMATE_PATH,
    body,
    createRequestConfig(baseUrl, ESTIMATE_TIMEOUT_MS, signal),
  );
  return estimateResponseSchema.parse(response.data);
}

export async function fetchTopics(baseUrl: string, signal: AbortSignal): Promise<Topic[]> {
  const response = await axios.get<unknown>(TOPICS_PATH, {
    ...createRequestConfig(baseUrl, TOPICS_TIMEOUT_MS, signal),
    params: { code: CONDITION_CODE },
  });
  return topicsResponseSchema.parse(response.data);
}
