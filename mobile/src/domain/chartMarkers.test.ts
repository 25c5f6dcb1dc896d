import { buildMeal } from '@tests/builders';

import { buildLegendPath, buildMarkerPaths, findNearestPoint } from './chartMarkers';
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

test('three outcomes at one point stand side by side', () => {
  expect(listMarkerCenters(buildPoint(50, ...RATED_OUTCOMES))).toEqual([
    '40 100',
    '50 100',
    '60 100',
  ]);
});

test('failures are drawn last', () => {
  expect(buildMarkerPaths([]).at(-1)?.outcome).toBe('didnt_work');
});

describe('findNearestPoint', () => {
  const points = [buildPoint(100, ...RATED_OUTCOMES), buildPoint(116, 'worked')];

  test('measures the distance to where a marker is drawn', () => {
    expect(findNearestPoint(points, { x: 110, y: 100 }, 24)).toBe(points[0]);
  });

  test('returns null beyond maxDistance', () => {
    expect(findNearestPoint(points, { x: 141, y: 100 }, 24)).toBeNull();
  });
});
