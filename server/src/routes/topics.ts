import {
  type Topic,
  TOPICS_PATH,
  topicsQuerySchema,
  topicsResponseSchema,
} from '@withmeals/contract';
import type { FastifyInstance } from 'fastify';

import { parseInput } from './parseInput';
import type { TopicProvider } from '../providers/types';

export interface TopicsRouteOptions {
  topicProvider: TopicProvider;
}

export async function registerTopicsRoute(
  server: FastifyInstance,
  { topicProvider }: TopicsRouteOptions,
): Promise<void> {
  server.get(TOPICS_PATH, async (request): Promise<Topic[]> => {
    const { code } = parseInput(topicsQuerySchema, request.query, 'query');
    return topicsResponseSchema.parse(await topicProvider.listTopics(code));
  });
}
