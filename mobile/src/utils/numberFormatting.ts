// Constructing an Intl formatter is slow on Hermes, so this one is shared.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** Converts to integer tenths, in which sums and comparisons of grams are exact. */
export function convertToTenths(value: number): number {
  return Math.round(value * 10);
}

export function roundToTenths(value: number): number {
  return convertToTenths(value) / 10;
}

/** Rounds before formatting, because the platforms' formatters round half to even. */
export function formatInteger(value: number): string {
  return numberFormat.format(Math.round(value));
}

/** Formats with at most one decimal place: "12", "12.5", "1,200.5". */
export function formatDecimal(value: number): string {
  return numberFormat.format(roundToTenths(value));
}
