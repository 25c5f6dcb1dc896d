import { type Topic, topicSchema } from '@withmeals/contract';
import { compile } from 'html-to-text';
import { z } from 'zod';

const MAX_SUMMARY_LENGTH = 240;

/** MedlinePlus licenses the text under these paths from third parties, so it cannot be reused. */
const COPYRIGHTED_PATH_PATTERN = /\/(ency|druginfo)\//;

/** Headings, images and MedlinePlus's synonym, attribution and related-link paragraphs. */
const SKIPPED_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'img', 'p[class^="NLM"]'];

const textSchema = z.object({ _value: z.string() });
const entrySchema = z.object({
  title: textSchema,
  link: z.array(z.object({ href: z.string() })),
  summary: textSchema.nullish(),
});
const feedSchema = z.object({ feed: z.object({ entry: z.array(z.unknown()) }) });

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...SKIPPED_SELECTORS.map((selector) => ({ selector, format: 'skip' })),
  ],
});

/**
 * Returns one topic per distinct URL, skipping entries without a title or an https link.
 * Throws if `body` is not a feed.
 */
export function parseMedlinePlusFeed(body: unknown): Topic[] {
  const topicsByUrl = new Map<string, Topic>();
  for (const entry of feedSchema.parse(body).feed.entry) {
    const topic = parseEntry(entry);
    if (topic && !topicsByUrl.has(topic.url)) {
      topicsByUrl.set(topic.url, topic);
    }
  }
  return [...topicsByUrl.values()];
}

function parseEntry(input: unknown): Topic | undefined {
  const entry = entrySchema.safeParse(input).data;
  const link = entry?.link.find(({ href }) => href.startsWith('https://') && URL.canParse(href));
  if (!entry || !link) {
    return undefined;
  }
  const url = removeTrackingParameters(link.href);
  const isCopyrighted = COPYRIGHTED_PATH_PATTERN.test(url.pathname);
  return topicSchema.safeParse({
    title: convertHtmlToText(entry.title._value),
    url: url.href,
    summary: entry.summary && !isCopyrighted ? extractSummary(entry.summary._value) : '',
  }).data;
}

function removeTrackingParameters(href: string): URL {
  const url = new URL(href);
  const parameters = [...url.searchParams].filter(([name]) => !name.startsWith('utm_'));
  url.search = new URLSearchParams(parameters).toString();
  return url;
}

/** Returns the first paragraph as plain text, truncated at a word boundary. */
function extractSummary(html: string): string {
  const [firstParagraph = ''] = convertHtmlToText(html).trim().split('\n\n');
  const text = firstParagraph.replace(/\s+/g, ' ');
  if (text.length <= MAX_SUMMARY_LENGTH) {
    return text;
  }
  return `${text.slice(0, MAX_SUMMARY_LENGTH - 1).replace(/[.,;:]? \S*$/, '')}…`;
}
