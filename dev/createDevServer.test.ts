import { setTimeout } from 'node:timers/promises';

import { createDevServer } from './createDevServer';

jest.mock('node:timers/promises');

let server;
let origin;

async function startDevServer(environment = {}) {
  server = createDevServer({ environment, logStream: { write: () => {} } });
  origin = await server.listen({ host: '127.0.0.1', port: 0 });
}

function postJson(path, body) {
  return fetch(origin + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

const fetchEstimate = () => postJson('/v1/estimate', { description: 'Toast' });
const fetchTopics = () => fetch(`${origin}/v1/topics?code=K86.81`);

afterEach(async () => {
  jest.resetAllMocks();
  await server?.close();
});

describe('the fake estimate', () => {
  test('is 20/15/40 by default', async () => {
    await startDevServer();

    const response = await fetchEstimate();

    expect(await response.json()).toEqual({
      fatG: 20,
      proteinG: 15,
      carbsG: 40,
      confidence: 'medium',
    });
  });

  test.each([
    [25_000, undefined],
    [3000, '3000'],
  ])('is delayed by %i ms in delay mode with FAKE_ESTIMATE_DELAY_MS=%p', async (delayMs, value) => {
    await startDevServer({ FAKE_ESTIMATE_MODE: 'delay', FAKE_ESTIMATE_DELAY_MS: value });

    expect((await fetchEstimate()).status).toBe(200);
    expect(setTimeout).toHaveBeenCalledWith(delayMs, undefined, {
      signal: expect.any(AbortSignal),
    });
  });

  test('is a 500 response in error mode', async () => {
    await startDevServer({ FAKE_ESTIMATE_MODE: 'error' });

    expect((await fetchEstimate()).status).toBe(500);
  });

  test('is a 200 response with truncated JSON in malformed mode', async () => {
    await startDevServer({ FAKE_ESTIMATE_MODE: 'malformed' });

    const response = await fetchEstimate();

    expect(response.status).toBe(200);
    expect(await response.text()).toBe('{"fatG":20,"proteinG":15,"car');
  });
});

describe('the fake topics', () => {
  test('are a fixed list by default', async () => {
    await startDevServer();

    const topics = await (await fetchTopics()).json();

    expect(topics[0].title).toBe('Exocrine pancreatic insufficiency');
  });

  test('are a 500 response in error mode', async () => {
    await startDevServer({ FAKE_TOPICS_MODE: 'error' });

    expect((await fetchTopics()).status).toBe(500);
  });
});

describe('POST /dev/fakes', () => {
  test('changes only the given settings', async () => {
    await startDevServer({ FAKE_TOPICS_MODE: 'error' });

    await postJson('/dev/fakes', { estimateMode: 'delay' });

    const settings = await (await fetch(`${origin}/dev/fakes`)).json();
    expect(settings).toEqual({
      estimateMode: 'delay',
      estimateDelayMs: 25_000,
      topicsMode: 'error',
    });
  });

  test.each([
    ['estimateMode', fetchEstimate],
    ['topicsMode', fetchTopics],
  ])('applies %s to the request after a successful one', async (name, fetchResource) => {
    await startDevServer();
    await fetchResource();

    await postJson('/dev/fakes', { [name]: 'error' });

    expect((await fetchResource()).status).toBe(500);
  });

  test('responds 400 to an unknown mode', async () => {
    await startDevServer();

    expect((await postJson('/dev/fakes', { estimateMode: 'slow' })).status).toBe(400);
  });
});

describe('CORS', () => {
  test('allows the preflight of an estimate request', async () => {
    await startDevServer();

    const response = await server.inject({
      method: 'OPTIONS',
      url: '/v1/estimate',
      headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'POST' },
    });

    expect(response.statusCode).toBe(204);
  });

  test('allows any origin to read an estimate', async () => {
    await startDevServer();

    expect((await fetchEstimate()).headers.get('access-control-allow-origin')).toBe('*');
  });
});

test('createDevServer names an invalid environment variable', async () => {
  await expect(startDevServer({ FAKE_ESTIMATE_MODE: 'slow' })).rejects.toThrow(
    'FAKE_ESTIMATE_MODE',
  );
});
