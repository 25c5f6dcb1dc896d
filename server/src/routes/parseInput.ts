import type { z } from 'zod';

import { ApiError } from '../errors';

/** Parses a request's body or query, or throws `invalid_request` naming each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: 'body' | 'query',
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const messages = result.error.issues.map(
      (issue) => `${[inputName, ...issue.path].join('.')}: ${issue.message}`,
    );
    throw new ApiError('invalid_request', messages.join('; '));
  }
  return result.data;
}
