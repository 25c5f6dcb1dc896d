import rateLimit from '@fastify/rate-limit';
import {
  type Estimate,
  ESTIMATE_PATH,
  estimateRequestSchema,
  estimateResponseSchema,
} from '@withmeals/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { parseInput } from './parseInput';
import { ApiError } from '../errors';
import type { EstimateProvider } from '../providers/types';

export interface EstimateRouteOptions {
  estimateProvider: EstimateProvider;
  /** Maximum requests per minute from one client address. */
  estimateRateLimitPerMinute: number;
  /** Maximum provider calls per 24 hours from all clients together. */
  estimateDailyLimit: number;
}

export async function registerEstimateRoute(
  server: FastifyInstance,
  { estimateProvider, estimateRateLimitPerMinute, estimateDailyLimit }: EstimateRouteOptions,
): Promise<void> {
  await server.register(rateLimit, {
    max: estimateRateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `Limit of ${max} requests per minute exceeded`),
  });
  const consumeDailyQuota = server.createRateLimit({
    max: estimateDailyLimit,
    timeWindow: '24 hours',
    keyGenerator: () => 'all-clients',
  });

  server.post(ESTIMATE_PATH, async (request, reply): Promise<Estimate> => {
    const { description } = parseInput(estimateRequestSchema, request.body, 'body');

    // After validation, so that only requests that reach the provider count.
    const quota = await consumeDailyQuota(request);
    if (!quota.isAllowed && quota.isExceeded) {
      request.log.warn({ estimateDailyLimit }, 'Daily estimate limit reached');
      reply.header('retry-after', quota.ttlInSeconds);
      throw new ApiError('daily_limit_reached', 'Daily estimate limit reached');
    }

    const estimate = await estimateProvider.estimateMeal(
      description,
      createDisconnectSignal(reply),
    );
    // A phone's URL cache would store the description with the response.
    reply.header('cache-control', 'no-store');
    return estimateResponseSchema.parse(estimate);
  });
}

/** Aborts if the connection closes before the response ends; `request.signal` aborts earlier. */
function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.on('close', () => {
    if (!reply.raw.writableEnded) {
      controller.abort();
    }
  });
  return controller.signal;
}
