import { createTestServer, postEstimate } from '../tests/testServer';

test('GET /health responds 200', async () => {
  const response = await createTestServer().server.inject('/health');

  expect(response.statusCode).toBe(200);
  expect(response.json()).toEqual({ status: 'ok' });
});

test.each([
  ['a malformed URL', { url: '/%zz' }, 400, 'invalid_request'],
  ['an unknown path', { url: '/v1/meals' }, 404, 'not_found'],
  ['an oversized body', { payload: { description: 'a'.repeat(8192) } }, 413, 'payload_too_large'],
  ['a text body', { headers: { 'content-type': 'text/plain' } }, 415, 'unsupported_media_type'],
])('%s gets the error shape', async (_name, options, statusCode, code) => {
  const response = await postEstimate(createTestServer().server, options);

  expect(response.statusCode).toBe(statusCode);
  expect(response.json()).toEqual({ error: { code, message: expect.any(String) } });
});

test("an unexpected error's message is not sent to the client", async () => {
  const { server, estimateMeal } = createTestServer();
  estimateMeal.mockRejectedValue(new Error('Invalid key: test-key'));

  const response = await postEstimate(server);

  expect(response.statusCode).toBe(500);
  expect(response.json()).toEqual({
    error: { code: 'internal_error', message: 'Internal server error' },
  });
});

test('a cross-origin request gets no CORS header', async () => {
  const response = await postEstimate(createTestServer().server, {
    headers: { origin: 'http://localhost:8081' },
  });

  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});
