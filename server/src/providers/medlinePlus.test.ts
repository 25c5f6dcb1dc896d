import { createMedlinePlusProvider } from './medlinePlus';
import { buildFeed, buildFeedEntry } from '../../tests/fixtures';
import {
  respondWithJson,
  respondWithStalledBody,
  startMockUpstream,
} from '../../tests/mockUpstream';

function listTopics(upstream, timeoutMs) {
  const provider = createMedlinePlusProvider({
    endpointUrl: `${upstream.origin}/service`,
    timeoutMs,
  });
  return provider.listTopics('K86.81');
}

describe('createMedlinePlusProvider', () => {
  test('requests JSON for the ICD-10-CM code', async () => {
    const upstream = await startMockUpstream(respondWithJson(buildFeed([])));

    await listTopics(upstream);

    expect(upstream.requests[0].url).toBe(
      '/service?mainSearchCriteria.v.cs=2.16.840.1.113883.6.90&mainSearchCriteria.v.c=K86.81&knowledgeResponseType=application%2Fjson',
    );
  });

  test("returns the feed's topics", async () => {
    const upstream = await startMockUpstream(respondWithJson(buildFeed([buildFeedEntry()])));

    expect(await listTopics(upstream)).toEqual([
      { title: 'Pancreas', url: 'https://library.example/pancreas.html', summary: 'A gland.' },
    ]);
  });

  test('returns no topics for an empty feed', async () => {
    const upstream = await startMockUpstream(respondWithJson(buildFeed([])));

    expect(await listTopics(upstream)).toEqual([]);
  });

  test.each([
    ['status 429', respondWithJson(buildFeed([]), 429), 429],
    ['status 500', respondWithJson(buildFeed([]), 500), 500],
    ['HTML', (response) => response.end('<p>Maintenance</p>'), 200],
    ['truncated JSON', (response) => response.end('{"feed":{"entry":['), 200],
    ['JSON that is not a feed', respondWithJson({ status: 'ok' }), 200],
    ['a closed connection', (response) => response.destroy(), undefined],
  ])('throws upstream_error for %s', async (_name, respond, upstreamStatus) => {
    const upstream = await startMockUpstream(respond);

    await expect(listTopics(upstream)).rejects.toMatchObject({
      code: 'upstream_error',
      upstreamStatus,
    });
  });

  test('throws upstream_timeout for a stalled body', async () => {
    const upstream = await startMockUpstream(respondWithStalledBody());

    await expect(listTopics(upstream, 100)).rejects.toMatchObject({ code: 'upstream_timeout' });
  });
});
