import { createCachedTopicProvider } from './topicCache';
import { buildTopic } from '../../tests/fixtures';

const TOPICS = [buildTopic()];

let listTopics;
let provider;

beforeEach(() => {
  // lru-cache keeps a reference to the original `performance` object, which fake timers replace.
  jest.useFakeTimers({ doNotFake: ['performance'] });
  jest.spyOn(performance, 'now').mockImplementation(() => Date.now());
  listTopics = jest.fn().mockResolvedValue(TOPICS);
  provider = createCachedTopicProvider({ listTopics });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('concurrent calls share one upstream call', async () => {
  const results = await Promise.all([provider.listTopics('K86.81'), provider.listTopics('K86.81')]);

  expect(results).toEqual([TOPICS, TOPICS]);
  expect(listTopics).toHaveBeenCalledTimes(1);
});

test.each([
  ['is cached for 24 hours', 86_399_000, 1],
  ['expires after 24 hours', 86_401_000, 2],
])('a result %s', async (_name, elapsedMs, expectedCallCount) => {
  await provider.listTopics('K86.81');
  jest.advanceTimersByTime(elapsedMs);

  await provider.listTopics('K86.81');

  expect(listTopics).toHaveBeenCalledTimes(expectedCallCount);
});

describe('a failure', () => {
  beforeEach(async () => {
    listTopics.mockRejectedValueOnce(new Error('Unavailable'));
    await Promise.allSettled([provider.listTopics('K86.81')]);
  });

  test('is cached for one minute', async () => {
    jest.advanceTimersByTime(59_000);

    await expect(provider.listTopics('K86.81')).rejects.toThrow('Unavailable');
    expect(listTopics).toHaveBeenCalledTimes(1);
  });

  test('expires after one minute, even if it was read meanwhile', async () => {
    jest.advanceTimersByTime(59_000);
    await Promise.allSettled([provider.listTopics('K86.81')]);
    jest.advanceTimersByTime(2000);

    expect(await provider.listTopics('K86.81')).toEqual(TOPICS);
  });
});
