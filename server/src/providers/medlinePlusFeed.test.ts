import { parseMedlinePlusFeed } from './medlinePlusFeed';
import { buildFeed, buildFeedEntry } from '../../tests/fixtures';

function parseTopic(entryOptions) {
  return parseMedlinePlusFeed(buildFeed([buildFeedEntry(entryOptions)]))[0];
}

describe('url', () => {
  test.each([
    ['?utm_source=connect&utm_medium=service', ''],
    ['?utm_source=connect&page=2#causes', '?page=2#causes'],
  ])('drops the tracking parameters of %s', (suffix, expectedSuffix) => {
    expect(parseTopic({ href: `https://library.example/a.html${suffix}` }).url).toBe(
      `https://library.example/a.html${expectedSuffix}`,
    );
  });
});

describe('summary', () => {
  test.each([
    ['is the first paragraph', '<p>First.</p>\n<p>Second.</p>', 'First.'],
    ['omits headings', '<h3>What is it?</h3>\n<p>A gland.</p>', 'A gland.'],
    ['omits synonyms', '<p class="NLMalsoCalled">Also called: EPI</p><p>Text.</p>', 'Text.'],
    ['omits link targets', '<p>See <a href="https://library.example/">fat</a>.</p>', 'See fat.'],
    ['decodes entities', '<p>Fat &amp; protein&#8217;s role</p>', 'Fat & protein’s role'],
    ['collapses whitespace', '<p>One<br>two  \n three</p>', 'One two three'],
    ['keeps 240 characters', 'a'.repeat(240), 'a'.repeat(240)],
    [
      'is truncated at a word boundary',
      'pancreas '.repeat(40),
      `${'pancreas '.repeat(25)}pancreas…`,
    ],
  ])('%s', (_name, summary, expected) => {
    expect(parseTopic({ summary }).summary).toBe(expected);
  });

  test.each(['/ency/article/1.htm', '/druginfo/meds/1.html'])(
    'is empty for the copyrighted page %s',
    (path) => {
      expect(parseTopic({ href: `https://library.example${path}` }).summary).toBe('');
    },
  );

  test('is empty when the entry has none', () => {
    const feed = buildFeed([{ ...buildFeedEntry(), summary: undefined }]);

    expect(parseMedlinePlusFeed(feed)[0].summary).toBe('');
  });
});

test.each([
  ['an http link', buildFeedEntry({ href: 'http://library.example/a.html' })],
  ['a malformed link', buildFeedEntry({ href: 'https://' })],
  ['no link', { title: { _value: 'Digestion' } }],
  ['a blank title', buildFeedEntry({ title: ' ', href: 'https://library.example/a.html' })],
  ['a duplicate URL', buildFeedEntry({ title: 'Digestion' })],
])('an entry with %s is skipped', (_name, entry) => {
  const topics = parseMedlinePlusFeed(buildFeed([buildFeedEntry(), entry]));

  expect(topics.map((topic) => topic.title)).toEqual(['Pancreas']);
});
