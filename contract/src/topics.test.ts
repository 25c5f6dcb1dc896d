import { topicSchema } from './topics';

describe('topicSchema', () => {
  test.each([
    'https://library.example',
    'https://library.example/pancreas.html',
    'https://library.example:8443/topics?id=1#causes',
  ])('accepts the url %p', (url) => {
    expect(topicSchema.safeParse({ title: 'Pancreas', url, summary: '' }).success).toBe(true);
  });

  test.each([
    'http://library.example/',
    'tel:5550100',
    '/pancreas.html',
    'https://',
    'https:///pancreas.html',
    'https://user@library.example/',
    'https://library.example/two words',
    ' https://library.example/',
  ])('rejects the url %p', (url) => {
    expect(topicSchema.safeParse({ title: 'Pancreas', url, summary: '' }).success).toBe(false);
  });
});
