import { once } from 'node:events';
import { request } from 'node:http';

import { createDeferred } from '../../tests/createDeferred';
import { buildEstimate } from '../../tests/fixtures';
import { createTestServer, fetchEstimate, postEstimate } from '../../tests/testServer';
import { ApiError } from '../errors';

afterEach(() => jest.restoreAllMocks());

describe('POST /v1/estimate', () => {
  test("returns the provider's estimate", async () => {
    const response = await postEstimate(createTestServer().server);

    expect(response.statusCode).toBe(200);
    expect(response.json()).toEqual({ fatG: 20, proteinG: 15, carbsG: 40, confidence: 'medium' });
  });

  test('forbids caching', async () => {
    const response = await postEstimate(createTestServer().server);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  test('passes the trimmed description to the provider', async () => {
    const { server, estimateMeal } = createTestServer();

    await postEstimate(server, { payload: { description: ' Käse & crème 🧀 ' } });

    expect(estimateMeal.mock.calls[0][0]).toBe('Käse & crème 🧀');
  });

  test('accepts 500 emoji as JSON escapes', async () => {
    const payload = `{"description":"${'\\ud83e\\uddc0'.repeat(500)}"}`;

    const response = await postEstimate(createTestServer().server, { payload });

    expect(response.statusCode).toBe(200);
  });

  test.each([
    ['a blank description', { description: ' ' }, 'body.description'],
    ['501 characters', { description: 'a'.repeat(501) }, '500'],
    ['an additional key', { description: 'Toast', deviceId: 'a1' }, 'deviceId'],
    ['malformed JSON', '{"description":', 'JSON'],
    ['an empty body', '', 'empty'],
  ])('responds 400 with the cause to %s', async (_name, payload, cause) => {
    const { server, estimateMeal } = createTestServer();

    const response = await postEstimate(server, { payload });

    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual({
      error: { code: 'invalid_request', message: expect.stringContaining(cause) },
    });
    expect(estimateMeal).not.toHaveBeenCalled();
  });

  test.each([
    [422, 'not_estimable'],
    [502, 'upstream_error'],
    [504, 'upstream_timeout'],
  ])('responds %i when the provider throws %s', async (statusCode, code) => {
    const { server, estimateMeal } = createTestServer();
    estimateMeal.mockRejectedValue(new ApiError(code, 'Failed'));

    const response = await postEstimate(server);

    expect(response.statusCode).toBe(statusCode);
    expect(response.json()).toEqual({ error: { code, message: 'Failed' } });
  });

  test("responds 500 when the provider's estimate violates the contract", async () => {
    const { server, estimateMeal } = createTestServer();
    estimateMeal.mockResolvedValue(buildEstimate({ fatG: NaN }));

    expect((await postEstimate(server)).statusCode).toBe(500);
  });
});

describe("the provider's signal", () => {
  test('aborts when the client disconnects', async () => {
    const { server, estimateMeal } = createTestServer();
    const providerSignal = createDeferred();
    estimateMeal.mockImplementation(async (_description, signal) => {
      providerSignal.resolve(signal);
      await once(signal, 'abort');
      throw signal.reason;
    });
    const origin = await server.listen({ host: '127.0.0.1', port: 0 });
    const clientRequest = request(`${origin}/v1/estimate`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
    }).end('{"description":"Toast"}');
    const signal = await providerSignal.promise;

    clientRequest.destroy();
    await Promise.all([once(clientRequest, 'error'), once(signal, 'abort')]);

    expect(signal.aborted).toBe(true);
  });

  test('does not abort when the response completes', async () => {
    const { server, estimateMeal } = createTestServer();

    await fetchEstimate(await server.listen({ host: '127.0.0.1', port: 0 }));

    expect(estimateMeal.mock.calls[0][1].aborted).toBe(false);
  });
});

describe('per-client rate limit', () => {
  test('responds 429 with Retry-After above the limit', async () => {
    const { server } = createTestServer({ estimateRateLimitPerMinute: 1 });
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    await postEstimate(server);
    now.mockReturnValue(15_000);

    const response = await postEstimate(server);

    expect(response.statusCode).toBe(429);
    expect(response.headers['retry-after']).toBe('45');
    expect(response.json().error.code).toBe('rate_limited');
  });

  test('counts each address separately', async () => {
    const { server } = createTestServer({ estimateRateLimitPerMinute: 1 });
    await postEstimate(server, { remoteAddress: '192.0.2.1' });

    expect((await postEstimate(server, { remoteAddress: '192.0.2.2' })).statusCode).toBe(200);
  });

  test.each([
    ['ignores X-Forwarded-For when no proxy is trusted', [], 429],
    ['ignores X-Forwarded-For from an untrusted address', ['198.51.100.0/24'], 429],
    ['uses X-Forwarded-For from a trusted proxy', ['127.0.0.0/8'], 200],
  ])('%s', async (_name, trustedProxies, expectedStatusCode) => {
    const { server } = createTestServer({ estimateRateLimitPerMinute: 1, trustedProxies });
    await postEstimate(server, { headers: { 'x-forwarded-for': '192.0.2.1' } });

    const response = await postEstimate(server, { headers: { 'x-forwarded-for': '192.0.2.2' } });

    expect(response.statusCode).toBe(expectedStatusCode);
  });

  test.each(['/health', '/v1/topics?code=K86.81'])('does not apply to %s', async (url) => {
    const { server } = createTestServer({ estimateRateLimitPerMinute: 1 });
    await server.inject(url);

    expect((await server.inject(url)).statusCode).toBe(200);
  });
});

describe('daily limit', () => {
  test('responds 429 with Retry-After to any client above the limit', async () => {
    const { server, estimateMeal } = createTestServer({ estimateDailyLimit: 1 });
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    await postEstimate(server, { remoteAddress: '192.0.2.1' });
    now.mockReturnValue(3_600_000);

    const response = await postEstimate(server, { remoteAddress: '192.0.2.2' });

    expect(response.statusCode).toBe(429);
    expect(response.headers['retry-after']).toBe('82800');
    expect(response.json().error.code).toBe('daily_limit_reached');
    expect(estimateMeal).toHaveBeenCalledTimes(1);
  });

  test('resets after 24 hours', async () => {
    const { server } = createTestServer({ estimateDailyLimit: 1 });
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    await postEstimate(server);
    now.mockReturnValue(86_400_000);

    expect((await postEstimate(server)).statusCode).toBe(200);
  });

  test('holds under concurrent requests', async () => {
    const { server, estimateMeal } = createTestServer({ estimateDailyLimit: 3 });

    await Promise.all(Array.from({ length: 10 }, () => postEstimate(server)));

    expect(estimateMeal).toHaveBeenCalledTimes(3);
  });

  test('does not count an invalid request', async () => {
    const { server } = createTestServer({ estimateDailyLimit: 1 });
    await postEstimate(server, { payload: {} });

    expect((await postEstimate(server)).statusCode).toBe(200);
  });

  test('does not count a rate-limited request', async () => {
    const { server } = createTestServer({ estimateDailyLimit: 2, estimateRateLimitPerMinute: 1 });
    await postEstimate(server, { remoteAddress: '192.0.2.1' });
    await postEstimate(server, { remoteAddress: '192.0.2.1' });

    expect((await postEstimate(server, { remoteAddress: '192.0.2.2' })).statusCode).toBe(200);
  });
});
