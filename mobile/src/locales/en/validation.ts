import { formatInteger } from '@/utils/numberFormatting';
import type { NumberParseError } from '@/utils/numberParsing';

function formatLimit(limit: number): string {
  return Number.isInteger(limit) ? formatInteger(limit) : String(limit);
}

export const validationText = {
  nameRequired: 'A name is required',
  describeTooLong: (maxLength: number): string =>
    `Too long: use ${formatInteger(maxLength)} characters or fewer`,
  describeNumberErrors: (range: {
    min: number;
    max: number;
  }): Record<NumberParseError | 'out_of_range', string> => {
    const limits = `${formatLimit(range.min)} to ${formatLimit(range.max)}`;
    return {
      empty: `Required. Enter a number from ${limits}`,
      not_a_number: `That isn't a number. Enter ${limits}`,
      negative: `It can't be negative. Enter ${limits}`,
      too_many_decimals: 'Use one decimal place at most, like 12.5',
      ambiguous_separator: `Enter ${limits}, without a thousands separator`,
      out_of_range: `Enter a number from ${limits}`,
    };
  },
};
