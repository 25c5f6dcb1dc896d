import cors from '@fastify/cors';
import { ESTIMATE_TIMEOUT_MS } from '@withmeals/contract';
import { createServer, type LogStream, parseInput } from '@withmeals/server';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import {
  addMalformedEstimateHook,
  createFakeEstimateProvider,
  fakeEstimateSettingsSchema,
} from './fakeEstimate';
import { createFakeTopicProvider, fakeTopicsSettingsSchema } from './fakeTopics';

const FAKE_SETTINGS_PATH = '/dev/fakes';

const settingsSchema = z.strictObject({
  ...fakeEstimateSettingsSchema.shape,
  ...fakeTopicsSettingsSchema.shape,
});

const environmentSchema = z.object({
  FAKE_ESTIMATE_MODE: settingsSchema.shape.estimateMode.default('success'),
  FAKE_ESTIMATE_DELAY_MS: settingsSchema.shape.estimateDelayMs.default(ESTIMATE_TIMEOUT_MS + 5000),
  FAKE_TOPICS_MODE: settingsSchema.shape.topicsMode.default('success'),
});

type FakeSettings = z.infer<typeof settingsSchema>;

interface DevServerOptions {
  environment: Record<string, string | undefined>;
  logStream: LogStream;
}

/** Creates the real server with fake providers, CORS and an endpoint that selects their modes. */
export function createDevServer({ environment, logStream }: DevServerOptions): FastifyInstance {
  const variables = environmentSchema.parse(environment);
  let settings: FakeSettings = {
    estimateMode: variables.FAKE_ESTIMATE_MODE,
    estimateDelayMs: variables.FAKE_ESTIMATE_DELAY_MS,
    topicsMode: variables.FAKE_TOPICS_MODE,
  };
  const getSettings = (): FakeSettings => settings;

  const server = createServer({
    estimateProvider: createFakeEstimateProvider(getSettings),
    topicProvider: createFakeTopicProvider(getSettings),
    estimateRateLimitPerMinute: 600,
    estimateDailyLimit: 100_000,
    trustedProxies: [],
    logStream,
  });
  addMalformedEstimateHook(server, getSettings);

  // The browser preview has another origin. A phone needs no CORS.
  server.register(cors);

  server.get(FAKE_SETTINGS_PATH, getSettings);
  server.post(FAKE_SETTINGS_PATH, (request) => {
    settings = { ...settings, ...parseInput(settingsSchema.partial(), request.body, 'body') };
    return settings;
  });
  return server;
}
