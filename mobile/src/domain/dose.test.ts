import { buildDose, buildEnzyme } from '@tests/builders';

import { calculateLipasePerGFat, calculateTotalLipase } from './dose';

const MIXED_DOSES = [
  buildDose(2, buildEnzyme({ lipaseUnitsPerPill: 36_000 })),
  buildDose(1, buildEnzyme({ lipaseUnitsPerPill: 12_000 })),
];

test('calculateTotalLipase sums mixed strengths', () => {
  expect(calculateTotalLipase(MIXED_DOSES)).toBe(84_000);
});

test('calculateLipasePerGFat divides the total by the fat', () => {
  expect(calculateLipasePerGFat({ doses: MIXED_DOSES, fatG: 40 })).toBe(2_100);
});

test('calculateLipasePerGFat returns null when fatG is 0', () => {
  expect(calculateLipasePerGFat({ doses: MIXED_DOSES, fatG: 0 })).toBeNull();
});

test('calculateLipasePerGFat returns 0 for a meal without pills', () => {
  expect(calculateLipasePerGFat({ doses: [buildDose(0)], fatG: 30 })).toBe(0);
});
