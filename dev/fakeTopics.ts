import type { Topic } from '@withmeals/contract';
import type { TopicProvider } from '@withmeals/server';
import { z } from 'zod';

export const fakeTopicsSettingsSchema = z.object({ topicsMode: z.enum(['success', 'error']) });

type FakeTopicsSettings = z.infer<typeof fakeTopicsSettingsSchema>;

const FAKE_TOPICS: Topic[] = [
  {
    title: 'Exocrine pancreatic insufficiency',
    url: 'https://medlineplus.gov/pancreaticdiseases.html',
    summary:
      'The pancreas makes enzymes that break down food. When it makes too few, the body absorbs less of the fat and other nutrients in a meal.',
  },
  {
    title: 'Malabsorption syndromes',
    url: 'https://medlineplus.gov/malabsorptionsyndromes.html',
    summary: 'Several conditions keep the small intestine from taking up nutrients from food.',
  },
  {
    title: 'Chronic pancreatitis',
    url: 'https://medlineplus.gov/ency/article/000221.htm',
    summary: '',
  },
];

export function createFakeTopicProvider(getSettings: () => FakeTopicsSettings): TopicProvider {
  async function listTopics(): Promise<Topic[]> {
    if (getSettings().topicsMode === 'error') {
      throw new Error('Simulated failure: topicsMode=error');
    }
    return FAKE_TOPICS;
  }

  return { listTopics };
}
