import fc from 'fast-check';
import unescape from 'lodash/unescape';

import { PROPERTY_OPTIONS } from '@tests/builders';

import { html } from './html';

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('<', '>', '&', '"', "'", '&amp;', '</style>'),
    fc.string({ unit: 'grapheme' }),
  ),
});

test('html leaves no markup character in interpolated text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(String(html`${text}`)).not.toMatch(/[<>"']/);
    }),
    PROPERTY_OPTIONS,
  );
});

test('html escapes text exactly once through nested templates and arrays', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(unescape(String(html`${[html`${[text]}`]}`))).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

test('html renders 0 but omits null and false', () => {
  expect(String(html`${0}${null}${false}`)).toBe('0');
});
