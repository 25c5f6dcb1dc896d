export type NumberParseError =
  'empty' | 'not_a_number' | 'negative' | 'too_many_decimals' | 'ambiguous_separator';

export type NumberParseResult = { value: number } | { error: NumberParseError };

/** Arabic-Indic, Persian, Devanagari, Bengali and full-width digits, from localized keyboards. */
const DIGIT_ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

const DECIMAL_PATTERN = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '’])\d{3}(?:\1\d{3})*$/;
const NEGATIVE_PATTERN = /^[-−–] ?[.,]?\d/;

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = DIGIT_ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Maps digits, separators and spaces to ASCII. NFKC would also turn "2²" into 22. */
function normalizeNumberText(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\uff0c/g, ',')
    .replace(/\D/g, convertToAsciiDigit)
    .trim();
}

/**
 * Parses a non-negative number whose decimal separator is a point or a comma, in any locale.
 * Never rounds. Rejects text such as "1,000", which is 1 in some locales and 1000 in others.
 */
export function parseDecimal(text: string, maxDecimalPlaces: number): NumberParseResult {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { error: 'empty' };
  if (NEGATIVE_PATTERN.test(normalizedText)) return { error: 'negative' };
  if (GROUPED_INTEGER_PATTERN.test(normalizedText)) return { error: 'ambiguous_separator' };

  const match = DECIMAL_PATTERN.exec(normalizedText);
  if (!match) return { error: 'not_a_number' };

  const [, integerDigits, fractionDigits = ''] = match;
  if (/[1-9]/.test(fractionDigits.slice(maxDecimalPlaces))) return { error: 'too_many_decimals' };
  return { value: Number(`0${integerDigits}.${fractionDigits}0`) };
}

/** Parses a non-negative integer, with or without thousands separators. Never rounds. */
export function parseInteger(text: string): NumberParseResult {
  const normalizedText = normalizeNumberText(text);
  return GROUPED_INTEGER_PATTERN.test(normalizedText)
    ? { value: Number(normalizedText.replace(/\D/g, '')) }
    : parseDecimal(normalizedText, 0);
}

/** Parses grams, with or without a trailing unit as in "12.5 g". */
export function parseGrams(text: string, maxDecimalPlaces = 1): NumberParseResult {
  return parseDecimal(normalizeNumberText(text).replace(/(\d) ?g$/i, '$1'), maxDecimalPlaces);
}
