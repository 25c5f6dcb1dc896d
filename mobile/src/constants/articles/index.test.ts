import { ARTICLES } from '.';

test.each(ARTICLES)('article $id has 250 to 450 words', ({ body }) => {
  const wordCount = body.split(/\s+/).filter((word) => /\w/.test(word)).length;

  expect(wordCount).toBeGreaterThanOrEqual(250);
  expect(wordCount).toBeLessThanOrEqual(450);
});
