import { formatEnzymeLabel } from './doseFormatting';

test.each([
  ['Creon 24,000', 24_000, 'Creon 24,000'],
  ['Kreon 25.000', 25_000, 'Kreon 25.000'],
  ['Creon', 24_000, 'Creon (24,000)'],
  ['Cotazym ECS 20', 25_000, 'Cotazym ECS 20 (25,000)'],
  ['Creon 24,000', 4_000, 'Creon 24,000 (4,000)'],
])('formatEnzymeLabel names %j at %d units %j', (name, lipaseUnitsPerPill, expected) => {
  expect(formatEnzymeLabel({ name, lipaseUnitsPerPill })).toBe(expected);
});
