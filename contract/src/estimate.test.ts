import { estimateRequestSchema, estimateResponseSchema, getDescriptionLength } from './estimate';

describe('estimateRequestSchema', () => {
  test('trims the description', () => {
    expect(estimateRequestSchema.parse({ description: '  Two eggs\n' })).toEqual({
      description: 'Two eggs',
    });
  });

  test.each([
    ['1 character', 'a'],
    ['500 characters', 'a'.repeat(500)],
    ['500 characters inside whitespace', ` ${'a'.repeat(500)} `],
    ['500 emoji', '🧀'.repeat(500)],
  ])('accepts %s', (_name, description) => {
    expect(estimateRequestSchema.safeParse({ description }).success).toBe(true);
  });

  test.each([
    ['a missing description', {}],
    ['an empty description', { description: '' }],
    ['a whitespace-only description', { description: ' \n' }],
    ['a numeric description', { description: 5 }],
    ['501 characters', { description: 'a'.repeat(501) }],
    ['501 emoji', { description: '🧀'.repeat(501) }],
    ['an additional key', { description: 'Toast', deviceId: 'a1' }],
  ])('rejects %s', (_name, body) => {
    expect(estimateRequestSchema.safeParse(body).success).toBe(false);
  });
});

describe('estimateResponseSchema', () => {
  const estimate = { fatG: 20, proteinG: 15, carbsG: 40, confidence: 'medium' };

  test('accepts a missing confidence', () => {
    expect(estimateResponseSchema.safeParse({ fatG: 20, proteinG: 15, carbsG: 40 }).success).toBe(
      true,
    );
  });

  describe.each(['fatG', 'proteinG', 'carbsG'])('%s', (field) => {
    test.each([0, 12.5, 500])('accepts %p', (value) => {
      expect(estimateResponseSchema.parse({ ...estimate, [field]: value })[field]).toBe(value);
    });

    test('is rounded to one decimal place', () => {
      expect(estimateResponseSchema.parse({ ...estimate, [field]: 12.46 })[field]).toBe(12.5);
    });

    test.each([-0.01, 500.01, NaN, null, undefined, '20'])('rejects %p', (value) => {
      expect(estimateResponseSchema.safeParse({ ...estimate, [field]: value }).success).toBe(false);
    });
  });
});

describe('getDescriptionLength', () => {
  test('counts a surrogate pair as one character', () => {
    expect(getDescriptionLength('Brie 🧀')).toBe(6);
  });

  test('excludes surrounding whitespace', () => {
    expect(getDescriptionLength('  Brie ')).toBe(4);
  });
});
