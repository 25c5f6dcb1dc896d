import { ApiError } from './errors';
import { createTestServer, postEstimate } from '../tests/testServer';

test('a request logs one line with its route and status', async () => {
  const { server, logLines } = createTestServer();

  await server.inject('/v1/topics?code=K86.81');

  expect(logLines.map((line) => JSON.parse(line))).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      pid: expect.any(Number),
      hostname: expect.any(String),
      reqId: 'req-1',
      method: 'GET',
      route: '/v1/topics',
      statusCode: 200,
      durationMs: expect.any(Number),
      msg: 'Request completed',
    },
  ]);
});

test.each([
  ['a valid request', {}],
  ['a query string', { url: '/v1/estimate?meal=omelette' }],
  ['an unknown path', { url: '/omelette?meal=omelette' }],
  ['malformed JSON', { payload: '{"description":omelette' }],
  ['an additional key', { payload: { omelette: true } }],
])('the log of %s contains neither request text nor the client address', async (_name, options) => {
  const { server, logLines } = createTestServer();

  await postEstimate(server, { remoteAddress: '192.0.2.1', ...options });

  expect(logLines).toHaveLength(1);
  expect(logLines[0]).not.toMatch(/omelette|192\.0\.2\.1/);
});

test.each([
  ['an unexpected error', new Error('Cannot process omelette')],
  ["an error's cause", new ApiError('upstream_error', 'Failed', { cause: new Error('omelette') })],
  ['a thrown string', 'omelette'],
])('the text of %s is not logged', async (_name, error) => {
  const { server, estimateMeal, logLines } = createTestServer();
  estimateMeal.mockRejectedValue(error);

  await postEstimate(server);

  expect(logLines).toHaveLength(2);
  expect(logLines.join('')).not.toContain('omelette');
});

test("an upstream failure logs its cause's class and the upstream status", async () => {
  const { server, estimateMeal, logLines } = createTestServer();
  estimateMeal.mockRejectedValue(
    new ApiError('upstream_error', 'Failed', { cause: new TypeError(), upstreamStatus: 503 }),
  );

  await postEstimate(server);

  expect(JSON.parse(logLines[0]).err).toMatchObject({
    code: 'upstream_error',
    causeType: 'TypeError',
    upstreamStatus: 503,
  });
});
