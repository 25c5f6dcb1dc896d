import type { EnzymeDetails } from '@/domain/enzyme';
import type { Region } from '@/domain/region';

/**
 * Label strengths by region and brand. Protease is in each label's own unit system, or null where
 * it is unconfirmed. docs/clinical-content.md lists the sources.
 */
export const ENZYME_CATALOG: Record<Region, Record<string, EnzymeDetails[]>> = {
  us: {
    Creon: [
      { name: 'Creon 3,000', lipaseUnitsPerPill: 3_000, proteaseUnitsPerPill: 9_500 },
      { name: 'Creon 6,000', lipaseUnitsPerPill: 6_000, proteaseUnitsPerPill: 19_000 },
      { name: 'Creon 12,000', lipaseUnitsPerPill: 12_000, proteaseUnitsPerPill: 38_000 },
      { name: 'Creon 24,000', lipaseUnitsPerPill: 24_000, proteaseUnitsPerPill: 76_000 },
      { name: 'Creon 36,000', lipaseUnitsPerPill: 36_000, proteaseUnitsPerPill: 114_000 },
    ],
    Pancreaze: [
      { name: 'Pancreaze 2,600', lipaseUnitsPerPill: 2_600, proteaseUnitsPerPill: 8_800 },
      { name: 'Pancreaze 4,200', lipaseUnitsPerPill: 4_200, proteaseUnitsPerPill: 14_200 },
      { name: 'Pancreaze 10,500', lipaseUnitsPerPill: 10_500, proteaseUnitsPerPill: 35_500 },
      { name: 'Pancreaze 16,800', lipaseUnitsPerPill: 16_800, proteaseUnitsPerPill: 56_800 },
      { name: 'Pancreaze 21,000', lipaseUnitsPerPill: 21_000, proteaseUnitsPerPill: 54_700 },
      { name: 'Pancreaze 37,000', lipaseUnitsPerPill: 37_000, proteaseUnitsPerPill: 97_300 },
    ],
    Pertzye: [
      { name: 'Pertzye 4,000', lipaseUnitsPerPill: 4_000, proteaseUnitsPerPill: 14_375 },
      { name: 'Pertzye 8,000', lipaseUnitsPerPill: 8_000, proteaseUnitsPerPill: 28_750 },
      { name: 'Pertzye 16,000', lipaseUnitsPerPill: 16_000, proteaseUnitsPerPill: 57_500 },
      { name: 'Pertzye 24,000', lipaseUnitsPerPill: 24_000, proteaseUnitsPerPill: 86_250 },
    ],
    Viokace: [
      { name: 'Viokace 10,440', lipaseUnitsPerPill: 10_440, proteaseUnitsPerPill: 39_150 },
      { name: 'Viokace 20,880', lipaseUnitsPerPill: 20_880, proteaseUnitsPerPill: 78_300 },
    ],
    Zenpep: [
      { name: 'Zenpep 3,000', lipaseUnitsPerPill: 3_000, proteaseUnitsPerPill: 10_000 },
      { name: 'Zenpep 5,000', lipaseUnitsPerPill: 5_000, proteaseUnitsPerPill: 17_000 },
      { name: 'Zenpep 10,000', lipaseUnitsPerPill: 10_000, proteaseUnitsPerPill: 32_000 },
      { name: 'Zenpep 15,000', lipaseUnitsPerPill: 15_000, proteaseUnitsPerPill: 47_000 },
      { name: 'Zenpep 20,000', lipaseUnitsPerPill: 20_000, proteaseUnitsPerPill: 63_000 },
      { name: 'Zenpep 25,000', lipaseUnitsPerPill: 25_000, proteaseUnitsPerPill: 79_000 },
      { name: 'Zenpep 40,000', lipaseUnitsPerPill: 40_000, proteaseUnitsPerPill: 126_000 },
      { name: 'Zenpep 60,000', lipaseUnitsPerPill: 60_000, proteaseUnitsPerPill: 189_600 },
    ],
  },
  canada: {
    Cotazym: [
      { name: 'Cotazym 10,000', lipaseUnitsPerPill: 10_000, proteaseUnitsPerPill: 35_000 },
      { name: 'Cotazym ECS 8', lipaseUnitsPerPill: 10_800, proteaseUnitsPerPill: 45_000 },
      { name: 'Cotazym ECS 20', lipaseUnitsPerPill: 25_000, proteaseUnitsPerPill: 100_000 },
    ],
    Creon: [
      { name: 'Creon Minimicrospheres 10', lipaseUnitsPerPill: 10_000, proteaseUnitsPerPill: 730 },
      {
        name: 'Creon Minimicrospheres 25',
        lipaseUnitsPerPill: 25_000,
        proteaseUnitsPerPill: 1_600,
      },
      {
        name: 'Creon Minimicrospheres 35',
        lipaseUnitsPerPill: 35_000,
        proteaseUnitsPerPill: 2_240,
      },
    ],
    Pancrease: [
      { name: 'Pancrease MT 2', lipaseUnitsPerPill: 2_600, proteaseUnitsPerPill: 6_200 },
      { name: 'Pancrease MT 4', lipaseUnitsPerPill: 4_200, proteaseUnitsPerPill: 10_000 },
      { name: 'Pancrease MT 10', lipaseUnitsPerPill: 10_500, proteaseUnitsPerPill: 25_000 },
      { name: 'Pancrease MT 16', lipaseUnitsPerPill: 16_800, proteaseUnitsPerPill: 40_000 },
      { name: 'Pancrease MT 20', lipaseUnitsPerPill: 21_000, proteaseUnitsPerPill: 37_000 },
    ],
    Viokace: [
      { name: 'Viokace 10,440', lipaseUnitsPerPill: 10_440, proteaseUnitsPerPill: 57_100 },
      { name: 'Viokace 20,880', lipaseUnitsPerPill: 20_880, proteaseUnitsPerPill: 112_500 },
    ],
  },
  uk: {
    Creon: [
      { name: 'Creon 10,000', lipaseUnitsPerPill: 10_000, proteaseUnitsPerPill: 600 },
      { name: 'Creon 25,000', lipaseUnitsPerPill: 25_000, proteaseUnitsPerPill: 1_000 },
    ],
    Nutrizym: [{ name: 'Nutrizym 22', lipaseUnitsPerPill: 22_000, proteaseUnitsPerPill: 1_100 }],
    'Pancrex V': [
      { name: 'Pancrex V 125 mg', lipaseUnitsPerPill: 2_950, proteaseUnitsPerPill: 160 },
      { name: 'Pancrex V 8,000', lipaseUnitsPerPill: 8_000, proteaseUnitsPerPill: 430 },
    ],
  },
  europe: {
    Creon: [
      { name: 'Creon 10,000', lipaseUnitsPerPill: 10_000, proteaseUnitsPerPill: 600 },
      { name: 'Creon 20,000', lipaseUnitsPerPill: 20_000, proteaseUnitsPerPill: 1_200 },
      { name: 'Creon 25,000', lipaseUnitsPerPill: 25_000, proteaseUnitsPerPill: 1_000 },
      { name: 'Creon 35,000', lipaseUnitsPerPill: 35_000, proteaseUnitsPerPill: null },
    ],
    Kreon: [
      { name: 'Kreon 10,000', lipaseUnitsPerPill: 10_000, proteaseUnitsPerPill: null },
      { name: 'Kreon 25,000', lipaseUnitsPerPill: 25_000, proteaseUnitsPerPill: 1_000 },
    ],
    Pangrol: [
      { name: 'Pangrol 10,000', lipaseUnitsPerPill: 10_000, proteaseUnitsPerPill: 500 },
      { name: 'Pangrol 20,000', lipaseUnitsPerPill: 20_000, proteaseUnitsPerPill: 900 },
      { name: 'Pangrol 25,000', lipaseUnitsPerPill: 25_000, proteaseUnitsPerPill: 1_250 },
      { name: 'Pangrol 40,000', lipaseUnitsPerPill: 40_000, proteaseUnitsPerPill: 1_500 },
    ],
    Panzytrat: [
      { name: 'Panzytrat 25,000', lipaseUnitsPerPill: 25_000, proteaseUnitsPerPill: 800 },
    ],
  },
};
