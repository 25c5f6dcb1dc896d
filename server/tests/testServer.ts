import { buildEstimate, buildTopic } from './fixtures';
import { createServer } from '../src';

const servers = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** Creates a server with mock providers and a captured log. It is closed after the test. */
export function createTestServer(options = {}) {
  const logLines = [];
  const estimateMeal = jest.fn().mockResolvedValue(buildEstimate());
  const listTopics = jest.fn().mockResolvedValue([buildTopic()]);
  const server = createServer({
    estimateProvider: { estimateMeal },
    topicProvider: { listTopics },
    estimateRateLimitPerMinute: 100,
    estimateDailyLimit: 100,
    trustedProxies: [],
    logStream: { write: (line) => logLines.push(line) },
    ...options,
  });
  servers.push(server);
  return { server, estimateMeal, listTopics, logLines };
}

export function postEstimate(server, options = {}) {
  return server.inject({
    method: 'POST',
    url: '/v1/estimate',
    payload: { description: 'Cheese omelette' },
    ...options,
    headers: { 'content-type': 'application/json', ...options.headers },
  });
}

export function fetchEstimate(origin, signal) {
  return fetch(`${origin}/v1/estimate`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ description: 'Cheese omelette' }),
    signal,
  });
}
