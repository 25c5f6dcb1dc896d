import { z } from 'zod';

export const TOPICS_PATH = '/v1/topics';

/** The app's request timeout. The server responds before it elapses. */
export const TOPICS_TIMEOUT_MS = 5_000;

/** The ICD-10-CM code of exocrine pancreatic insufficiency. */
export const CONDITION_CODE = 'K86.81';

// z.url() depends on the global URL class, which differs between Node and React Native.
const HTTPS_URL_PATTERN = /^https:\/\/[A-Za-z0-9][A-Za-z0-9.-]*(:\d+)?([/?#]\S*)?$/;

export const topicsQuerySchema = z.object({ code: z.literal(CONDITION_CODE) });

export const topicSchema = z.object({
  title: z.string().min(1),
  url: z.string().regex(HTTPS_URL_PATTERN, 'Expected an https URL'),
  /** Plain text. Empty when the source has no summary or does not license it for reuse. */
  summary: z.string(),
});

export const topicsResponseSchema = z.array(topicSchema);

export type Topic = z.infer<typeof topicSchema>;
