import {
  buildDose,
  buildEnzyme,
  buildMeal,
  buildMeals,
  DAY_MS,
  NOW,
  ZENPEP,
} from '@tests/builders';

import { renderReportHtml, type ReportInput } from './reportHtml';

const ANONYMOUS_PATIENT = { patientName: '', weight: null, weightUnit: 'kg' } as const;

function renderReport(overrides: Partial<ReportInput> = {}) {
  return renderReportHtml({
    mealsNewestFirst: buildMeals(3, { outcome: 'worked' }),
    rangeStart: null,
    createdAt: NOW,
    timeZone: 'America/Los_Angeles',
    uses24HourClock: true,
    patient: ANONYMOUS_PATIENT,
    ...overrides,
  });
}

function renderReportText(overrides?: Partial<ReportInput>) {
  return renderReport(overrides).replace(/(<[^>]+>|\s)+/g, ' ');
}

test('the report escapes every text that a user can enter', () => {
  const text = '<img src=x onerror=alert(1)>';
  const meal = buildMeal({
    name: text,
    notes: text,
    doses: [buildDose(1, buildEnzyme({ name: text }))],
  });

  const report = renderReport({
    mealsNewestFirst: [meal],
    patient: { ...ANONYMOUS_PATIENT, patientName: text },
  });

  expect(report).not.toContain('<img');
  expect(report.match(/&lt;img/g)).toHaveLength(5);
});

test('the report keeps non-ASCII text and escapes it once', () => {
  expect(renderReport({ mealsNewestFirst: [buildMeal({ name: 'Käse & crème 🧀' })] })).toContain(
    'Käse &amp; crème 🧀',
  );
});

test('the report has no script and no external reference', () => {
  expect(renderReport()).not.toMatch(/<script|<link|src=|href=|url\(|@import|https?:/);
});

test('the summary states the dates and the time zone', () => {
  expect(renderReportText({ rangeStart: Date.parse('2026-03-04T00:00') })).toContain(
    'Mar 4, 2026 to Mar 10, 2026 · Time zone: America/Los_Angeles',
  );
});

test('the summary states the overall median', () => {
  expect(renderReportText()).toContain('All meals worked 3 of 3 rated 1,600');
});

test.each([
  [72, 'kg'],
  [158.7, 'lb'],
] as const)('a weight of %d %s adds lipase per kg', (weight, weightUnit) => {
  expect(renderReportText({ patient: { patientName: '', weight, weightUnit } })).toContain(
    'Average per day 2,000 Highest per day 2,000 Highest per meal 667',
  );
});

test('the report has no per-kg figure without a weight', () => {
  expect(renderReportText()).not.toContain('per kg');
});

test('a diary row has every entered field', () => {
  const meal = buildMeal({
    carbsG: 55.5,
    doses: [buildDose(2), buildDose(1, ZENPEP)],
    outcome: 'unsure',
    notes: 'Bloated',
  });

  expect(renderReportText({ mealsNewestFirst: [meal] })).toContain(
    '17:30 Salmon and rice 30 20 55.5 2 × Creon 24,000 1 × Zenpep 10,000 58,000 1,933 Unsure Bloated',
  );
});

test('a diary day ends with its totals', () => {
  expect(renderReportText()).toContain('Day total 90 60 6 pills 144,000 1,600');
});

test('the diary lists days oldest first', () => {
  const text = renderReportText({
    mealsNewestFirst: [buildMeal(), buildMeal({ eatenAt: NOW - DAY_MS })],
  });

  expect(text).toMatch(/Monday, Mar 9, 2026.*Tuesday, Mar 10, 2026/);
});
