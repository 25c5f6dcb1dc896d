import { setTimeout } from 'node:timers/promises';

import { type Estimate, ESTIMATE_PATH } from '@withmeals/contract';
import type { EstimateProvider } from '@withmeals/server';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

export const fakeEstimateSettingsSchema = z.object({
  estimateMode: z.enum(['success', 'delay', 'error', 'malformed']),
  estimateDelayMs: z.coerce.number().int().min(0).max(600_000),
});

type FakeEstimateSettings = z.infer<typeof fakeEstimateSettingsSchema>;

const FAKE_ESTIMATE: Estimate = { fatG: 20, proteinG: 15, carbsG: 40, confidence: 'medium' };

export function createFakeEstimateProvider(
  getSettings: () => FakeEstimateSettings,
): EstimateProvider {
  async function estimateMeal(_description: string, signal: AbortSignal): Promise<Estimate> {
    const { estimateMode, estimateDelayMs } = getSettings();
    if (estimateMode === 'error') {
      throw new Error('Simulated failure: estimateMode=error');
    }
    if (estimateMode === 'delay') {
      await setTimeout(estimateDelayMs, undefined, { signal });
    }
    return FAKE_ESTIMATE;
  }

  return { estimateMeal };
}

/** A provider cannot produce malformed JSON, so this hook truncates the serialized response. */
export function addMalformedEstimateHook(
  server: FastifyInstance,
  getSettings: () => FakeEstimateSettings,
): void {
  server.addHook<string>('onSend', async (request, reply, payload) => {
    const isEstimate = request.routeOptions.url === ESTIMATE_PATH && reply.statusCode === 200;
    return isEstimate && getSettings().estimateMode === 'malformed'
      ? payload.slice(0, payload.length / 2)
      : payload;
  });
}
