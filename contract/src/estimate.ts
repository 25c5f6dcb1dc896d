import { z } from 'zod';

export const ESTIMATE_PATH = '/v1/estimate';

/** The app's request timeout. The server responds before it elapses. */
export const ESTIMATE_TIMEOUT_MS = 20_000;

/** Counted after trimming, in Unicode code points rather than UTF-16 code units. */
export const MAX_DESCRIPTION_LENGTH = 500;

/** Fits the longest description when each code point is a 12-byte escaped surrogate pair. */
export const MAX_REQUEST_BODY_BYTES = 8192;

export const MAX_ESTIMATE_GRAMS = 500;

export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'] as const;

export const estimateRequestSchema = z.strictObject({
  description: z.string().trim().min(1).max(MAX_DESCRIPTION_LENGTH),
});

/** Rounds to one decimal place, the precision of a meal, after the range check. */
const gramsSchema = z
  .number()
  .min(0)
  .max(MAX_ESTIMATE_GRAMS)
  .overwrite((grams) => Math.round(grams * 10) / 10);

export const estimateResponseSchema = z.object({
  fatG: gramsSchema,
  proteinG: gramsSchema,
  carbsG: gramsSchema,
  confidence: z.enum(CONFIDENCE_LEVELS).optional(),
});

export type Confidence = (typeof CONFIDENCE_LEVELS)[number];
export type EstimateRequest = z.infer<typeof estimateRequestSchema>;
export type Estimate = z.infer<typeof estimateResponseSchema>;

/** Returns the length that `estimateRequestSchema` compares with `MAX_DESCRIPTION_LENGTH`. */
export function getDescriptionLength(description: string): number {
  return Array.from(description.trim()).length;
}
