import { z } from 'zod';

export const ERROR_CODES = [
  'invalid_request',
  'not_found',
  'payload_too_large',
  'unsupported_media_type',
  'not_estimable',
  'rate_limited',
  'daily_limit_reached',
  'internal_error',
  'upstream_error',
  'upstream_timeout',
] as const;

/** The body of a non-2xx response. `message` is for developers; the app does not display it. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.enum(ERROR_CODES), message: z.string() }),
});

export type ErrorCode = (typeof ERROR_CODES)[number];
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
