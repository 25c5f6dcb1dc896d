import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@tests/builders';

import { parseGrams, parseInteger } from './numberParsing';

describe('parseGrams', () => {
  test.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 12.5 ', 12.5],
    ['12.50', 12.5],
    ['12.5 g', 12.5],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['.5', 0.5],
    ['12.', 12],
    ['0', 0],
  ])('reads %j as %d', (text, value) => {
    expect(parseGrams(text)).toEqual({ value });
  });

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['12.55', 'too_many_decimals'],
    ['1,000', 'ambiguous_separator'],
    ['12.500', 'ambiguous_separator'],
    ['-3', 'negative'],
    ['−3', 'negative'],
    ['abc', 'not_a_number'],
    ['.', 'not_a_number'],
    ['1e2', 'not_a_number'],
    ['0x10', 'not_a_number'],
    ['1 2', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
    ['2²', 'not_a_number'],
    ['1½', 'not_a_number'],
    ['12 mg', 'not_a_number'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseGrams(text)).toEqual({ error });
  });

  test('reads any tenth with either decimal separator', () => {
    fc.assert(
      fc.property(fc.nat(5_000), fc.constantFrom('.', ','), (tenths, separator) => {
        const text = `${Math.floor(tenths / 10)}${separator}${tenths % 10}`;
        expect(parseGrams(text)).toEqual({ value: tenths / 10 });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never rounds a second decimal place', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{1,3}[.,]\d[1-9]$/), (text) => {
        expect(parseGrams(text)).toEqual({ error: 'too_many_decimals' });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never returns NaN or a negative value', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[-+0-9.,eg ]{0,6}$/), (text) => {
        const result = parseGrams(text);
        expect('error' in result || result.value >= 0).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseInteger', () => {
  test.each(['25000', '25,000', '25.000', '25 000', '25\u202f000', '25’000'])(
    'reads %j as 25000',
    (text) => {
      expect(parseInteger(text)).toEqual({ value: 25_000 });
    },
  );

  test.each(['25,5', '1.5', '0.002'])('rejects the fraction %j', (text) => {
    expect(parseInteger(text)).toEqual({ error: 'too_many_decimals' });
  });

  test('reads any integer as a locale groups it', () => {
    fc.assert(
      fc.property(
        fc.nat(1_000_000),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
        (value, locale) => {
          expect(parseInteger(value.toLocaleString(locale))).toEqual({ value });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
