import type { Topic } from '@withmeals/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { and, gt, lte } from 'drizzle-orm';

import type { Orm } from './database';
import { insertRows } from './insertRows';
import { topics } from './schema';

const TOPIC_CACHE_TTL_MS = millisecondsInDay;

/** Lists the cached topics, or none if they have expired or the clock has since moved back. */
export async function listFreshTopics(orm: Orm, now: number): Promise<Topic[]> {
  return await orm
    .select({ title: topics.title, url: topics.url, summary: topics.summary })
    .from(topics)
    .where(and(gt(topics.fetchedAt, now - TOPIC_CACHE_TTL_MS), lte(topics.fetchedAt, now)))
    .orderBy(topics.listIndex);
}

export async function replaceTopics(
  orm: Orm,
  newTopics: readonly Topic[],
  fetchedAt: number,
): Promise<void> {
  await orm.delete(topics);
  const rows = newTopics.map((topic, listIndex) => ({ ...topic, listIndex, fetchedAt }));
  await insertRows(orm, topics, rows);
}
