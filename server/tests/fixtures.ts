export function buildEstimate(overrides = {}) {
  return { fatG: 20, proteinG: 15, carbsG: 40, confidence: 'medium', ...overrides };
}

export function buildTopic(overrides = {}) {
  return {
    title: 'Pancreas',
    url: 'https://library.example/pancreas.html',
    summary: 'A gland.',
    ...overrides,
  };
}

export function buildFeedEntry({
  title = 'Pancreas',
  href = 'https://library.example/pancreas.html',
  summary = '<p>A gland.</p>',
} = {}) {
  return {
    title: { _value: title, type: 'text' },
    link: [{ href, rel: 'alternate' }],
    summary: { _value: summary, type: 'html' },
  };
}

export function buildFeed(entries) {
  return { feed: { lang: 'en', entry: entries } };
}
