import { buildMeal } from '@tests/builders';

import { buildLegendPath, buildMarkerPaths } from './chartMarkers';
import { RATED_OUTCOMES, type RatedOutcome } from './meal';

function buildPoint(x: number, ...outcomes: RatedOutcome[]) {
  return { x, y: 100, meals: outcomes.map((outcome) => buildMeal({ outcome })) };
}

function listMarkerCenters(...points: ReturnType<typeof buildPoint>[]) {
  return buildMarkerPaths(points).flatMap(({ path }) => path.match(/(?<=M)[\d ]+/g) ?? []);
}

test('each outcome has its own shape', () => {
  expect(new Set(RATED_OUTCOMES.map(buildLegendPath)).size).toBe(3);
});

test('separate markers stay at their points', () => {
  expect(listMarkerCenters(buildPoint(50, 'worked'), buildPoint(70, 'didnt_work'))).toEqual([
    '50 100',
    '70 100',
  ]);
});

test('three outcomes at one point are stacked', () => {
  expect(listMarkerCenters(buildPoint(50, ...RATED_OUTCOMES))).toEqual([
    '50 90',
    '50 100',
    '50 110',
  ]);
});

test('different outcomes at nearly the same point are stacked', () => {
  expect(listMarkerCenters(buildPoint(51, 'worked'), buildPoint(53, 'didnt_work'))).toEqual([
    '51 95',
    '53 105',
  ]);
});

test('failures are drawn last', () => {
  expect(buildMarkerPaths([]).at(-1)?.outcome).toBe('didnt_work');
});
