export const MIN_MEDIAN_SAMPLE_SIZE = 3;

/** Returns null for fewer than `MIN_MEDIAN_SAMPLE_SIZE` values. */
export function calculateMedian(values: readonly number[]): number | null {
  if (values.length < MIN_MEDIAN_SAMPLE_SIZE) return null;

  // A typed array sorts numerically, without a call to a comparator for each pair.
  const sortedValues = new Float64Array(values).sort();
  const middle = (values.length - 1) / 2;
  const middleValues = sortedValues.subarray(Math.floor(middle), Math.ceil(middle) + 1);
  return middleValues.reduce((sum, value) => sum + value) / middleValues.length;
}
