import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@tests/builders';

import { calculateMedian } from './median';

const samplesArbitrary = fc.array(fc.nat(1_000_000), { minLength: 3 });

test('calculateMedian returns null for two values', () => {
  expect(calculateMedian([1_000, 2_000])).toBeNull();
});

test('calculateMedian orders values numerically', () => {
  expect(calculateMedian([10_000, 900, 2_000])).toBe(2_000);
});

test('calculateMedian averages the middle two without rounding', () => {
  expect(calculateMedian([1, 2, 3, 100])).toBe(2.5);
});

test('at most half of the values are on either side of the median', () => {
  fc.assert(
    fc.property(samplesArbitrary, (values) => {
      const median = calculateMedian(values)!;
      expect(values.filter((value) => value < median).length).toBeLessThanOrEqual(
        values.length / 2,
      );
      expect(values.filter((value) => value > median).length).toBeLessThanOrEqual(
        values.length / 2,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('one more outlier on each side leaves the median unchanged', () => {
  fc.assert(
    fc.property(samplesArbitrary, (values) => {
      expect(calculateMedian([90_000_000, ...values, 0])).toBe(calculateMedian(values));
    }),
    PROPERTY_OPTIONS,
  );
});
