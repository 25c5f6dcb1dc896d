import {
  type Estimate,
  ESTIMATE_TIMEOUT_MS,
  estimateResponseSchema,
  MAX_ESTIMATE_GRAMS,
} from '@withmeals/contract';
import OpenAI, { APIError } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';

import { ESTIMATE_SYSTEM_PROMPT, type ModelReply, modelReplySchema } from './estimatePrompt';
import type { EstimateProvider } from './types';
import { ApiError } from '../errors';

/** Leaves 3 s of the app's timeout for the network between the phone and this server. */
const DEFAULT_TIMEOUT_MS = ESTIMATE_TIMEOUT_MS - 3000;

const RESPONSE_FORMAT = zodResponseFormat(modelReplySchema, 'meal_estimate');

interface ChatCompletionsOptions {
  baseUrl: string;
  apiKey: string;
  modelName: string;
  timeoutMs?: number;
}

/** Estimates meals with any host that implements the chat-completions protocol. */
export function createChatCompletionsProvider({
  baseUrl,
  apiKey,
  modelName,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ChatCompletionsOptions): EstimateProvider {
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey,
    maxRetries: 0,
    // These default to OPENAI_* environment variables. The debug log contains request bodies.
    organization: null,
    project: null,
    logLevel: 'off',
  });

  /** Resolves to null when the model refuses. */
  async function fetchReply(description: string, signal: AbortSignal): Promise<ModelReply | null> {
    // The client's `timeout` option ends with the response headers and misses a stalled body.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const completion = await client.chat.completions.parse(
        {
          model: modelName,
          messages: [
            { role: 'system', content: ESTIMATE_SYSTEM_PROMPT },
            { role: 'user', content: description },
          ],
          response_format: RESPONSE_FORMAT,
        },
        { signal: AbortSignal.any([signal, timeoutSignal]) },
      );
      return completion.choices[0]?.message.parsed ?? null;
    } catch (error) {
      if (timeoutSignal.aborted) {
        throw new ApiError('upstream_timeout', `Model request timed out after ${timeoutMs} ms`);
      }
      throw new ApiError('upstream_error', 'Model request failed or its reply is invalid', {
        cause: error,
        upstreamStatus: error instanceof APIError ? error.status : undefined,
      });
    }
  }

  return {
    estimateMeal: async (description, signal) =>
      parseEstimate(await fetchReply(description, signal)),
  };
}

function parseEstimate(reply: ModelReply | null): Estimate {
  if (reply === null || [reply.fatG, reply.proteinG, reply.carbsG].includes(null)) {
    throw new ApiError('not_estimable', 'Model returned no estimate for the description');
  }
  const result = estimateResponseSchema.safeParse(reply);
  if (!result.success) {
    throw new ApiError('upstream_error', `Model estimate is outside 0 to ${MAX_ESTIMATE_GRAMS} g`, {
      cause: result.error,
    });
  }
  return result.data;
}
