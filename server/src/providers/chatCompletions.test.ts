import { once } from 'node:events';

import { createChatCompletionsProvider } from './chatCompletions';
import { ESTIMATE_SYSTEM_PROMPT } from './estimatePrompt';
import { createDeferred } from '../../tests/createDeferred';
import { buildEstimate } from '../../tests/fixtures';
import {
  respondWithCompletion,
  respondWithJson,
  respondWithStalledBody,
  startMockUpstream,
} from '../../tests/mockUpstream';

function respondWithEstimate(overrides, finishReason) {
  return respondWithCompletion({ content: JSON.stringify(buildEstimate(overrides)) }, finishReason);
}

function estimateMeal(
  upstream,
  { description = 'Cheese omelette', signal = new AbortController().signal, timeoutMs } = {},
) {
  const provider = createChatCompletionsProvider({
    baseUrl: `${upstream.origin}/v1`,
    apiKey: 'test-key',
    modelName: 'test-model',
    timeoutMs,
  });
  return provider.estimateMeal(description, signal);
}

afterEach(() => jest.restoreAllMocks());

describe('the request', () => {
  test('uses the configured URL, key and model', async () => {
    const upstream = await startMockUpstream(respondWithEstimate());

    await estimateMeal(upstream);

    const [{ url, headers, body }] = upstream.requests;
    expect(url).toBe('/v1/chat/completions');
    expect(headers.authorization).toBe('Bearer test-key');
    expect(JSON.parse(body).model).toBe('test-model');
  });

  test('has the description, unchanged, in the user message only', async () => {
    const upstream = await startMockUpstream(respondWithEstimate());
    const description = '12" pizza\n{extra} Käse 🧀';

    await estimateMeal(upstream, { description });

    expect(JSON.parse(upstream.requests[0].body).messages).toEqual([
      { role: 'system', content: ESTIMATE_SYSTEM_PROMPT },
      { role: 'user', content: description },
    ]);
  });

  test("has a strict JSON schema with the API's field names", async () => {
    const upstream = await startMockUpstream(respondWithEstimate());

    await estimateMeal(upstream);

    expect(JSON.parse(upstream.requests[0].body).response_format).toMatchObject({
      type: 'json_schema',
      json_schema: {
        strict: true,
        schema: {
          required: ['fatG', 'proteinG', 'carbsG', 'confidence'],
          additionalProperties: false,
        },
      },
    });
  });

  test('has no account identifiers from OPENAI_* variables', async () => {
    jest.replaceProperty(process, 'env', {
      OPENAI_API_KEY: 'unrelated',
      OPENAI_ADMIN_KEY: 'unrelated',
      OPENAI_ORG_ID: 'unrelated',
      OPENAI_PROJECT_ID: 'unrelated',
    });
    const upstream = await startMockUpstream(respondWithEstimate());

    await estimateMeal(upstream);

    expect(JSON.stringify(upstream.requests[0].headers)).not.toContain('unrelated');
  });

  test('is cancelled when the signal aborts', async () => {
    const upstreamResponse = createDeferred();
    const upstream = await startMockUpstream(upstreamResponse.resolve);
    const controller = new AbortController();
    const estimate = estimateMeal(upstream, { signal: controller.signal });
    const connectionClosed = once(await upstreamResponse.promise, 'close');

    controller.abort();

    await expect(estimate).rejects.toMatchObject({ code: 'upstream_error' });
    await connectionClosed;
  });
});

describe('the reply', () => {
  test('is returned rounded to one decimal place', async () => {
    const upstream = await startMockUpstream(respondWithEstimate({ fatG: 20.26 }));

    expect(await estimateMeal(upstream)).toEqual({
      fatG: 20.3,
      proteinG: 15,
      carbsG: 40,
      confidence: 'medium',
    });
  });

  test('may be all zeros', async () => {
    const upstream = await startMockUpstream(
      respondWithEstimate({ fatG: 0, proteinG: 0, carbsG: 0 }),
    );

    expect(await estimateMeal(upstream)).toMatchObject({ fatG: 0, proteinG: 0, carbsG: 0 });
  });

  test.each([
    ['text that is not food', respondWithEstimate({ fatG: null, proteinG: null, carbsG: null })],
    ['one null value', respondWithEstimate({ carbsG: null })],
    ['a refusal', respondWithCompletion({ content: null, refusal: 'I cannot help with that.' })],
  ])('is rejected as not_estimable for %s', async (_name, respond) => {
    const upstream = await startMockUpstream(respond);

    await expect(estimateMeal(upstream)).rejects.toMatchObject({ code: 'not_estimable' });
  });

  test.each([
    ['truncation', respondWithCompletion({ content: '{"fatG":2' }, 'length')],
    ['a content filter', respondWithEstimate({}, 'content_filter')],
    ['prose', respondWithCompletion({ content: 'About 20 g of fat.' })],
    ['a value above 500', respondWithEstimate({ fatG: 500.1 })],
    ['a negative value', respondWithEstimate({ proteinG: -1 })],
    ['a numeric string', respondWithEstimate({ fatG: '20' })],
    ['a missing value', respondWithEstimate({ fatG: undefined })],
    ['an additional key', respondWithEstimate({ unit: 'oz' })],
    ['a body that is not a completion', respondWithJson({ status: 'ok' })],
    ['a closed connection', (response) => response.destroy()],
  ])('is rejected as upstream_error for %s', async (_name, respond) => {
    const upstream = await startMockUpstream(respond);

    await expect(estimateMeal(upstream)).rejects.toMatchObject({ code: 'upstream_error' });
  });

  test.each([401, 429, 500])('with status %i is rejected without a retry', async (status) => {
    const upstream = await startMockUpstream(
      respondWithJson({ error: { message: 'Failed' } }, status),
    );

    await expect(estimateMeal(upstream)).rejects.toMatchObject({
      code: 'upstream_error',
      upstreamStatus: status,
    });
    expect(upstream.requests).toHaveLength(1);
  });

  test.each([
    ['headers', () => {}],
    ['body', respondWithStalledBody()],
  ])('with stalled %s is rejected as upstream_timeout', async (_name, respond) => {
    const upstream = await startMockUpstream(respond);

    await expect(estimateMeal(upstream, { timeoutMs: 100 })).rejects.toMatchObject({
      code: 'upstream_timeout',
    });
  });
});
