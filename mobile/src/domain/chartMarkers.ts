import type { ChartPoint, Position } from './chartLayout';
import { RATED_OUTCOMES, type RatedOutcome } from './meal';

/** The side of the square that contains a marker. */
export const MARKER_SIZE = 12;
export const MARKER_HALO_WIDTH = 2;
const STACK_SPACING = 10;
const CELL_SIZE = 4;

/** A circle, a triangle and a cross, as closed SVG subpaths relative to their center. */
const MARKER_SHAPES: Record<RatedOutcome, string> = {
  worked: 'm-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0z',
  unsure: 'm0 -5.5l5.5 10h-11z',
  didnt_work:
    'm0 -2l3.5 -3.5l2 2l-3.5 3.5l3.5 3.5l-2 2l-3.5 -3.5l-3.5 3.5l-2 -2l3.5 -3.5l-3.5 -3.5l2 -2z',
};

function buildMarkerPath(outcome: RatedOutcome, { x, y }: Position): string {
  return `M${x} ${y}${MARKER_SHAPES[outcome]}`;
}

export function buildLegendPath(outcome: RatedOutcome): string {
  return buildMarkerPath(outcome, { x: MARKER_SIZE / 2, y: MARKER_SIZE / 2 });
}

function getCellKey(x: number, y: number): string {
  return `${Math.floor(x / CELL_SIZE)},${Math.floor(y / CELL_SIZE)}`;
}

/** Returns the keys of the grid cells that the markers at `positions` cover. */
function findCoveredCells(positions: readonly Position[]): Set<string> {
  const offsets = [-CELL_SIZE, 0, CELL_SIZE];
  return new Set(
    positions.flatMap(({ x, y }) =>
      offsets.flatMap((xOffset) => offsets.map((yOffset) => getCellKey(x + xOffset, y + yOffset))),
    ),
  );
}

/**
 * Returns one SVG path for each outcome, so the node count does not depend on the meal count.
 * Where markers of different outcomes would cover each other, they are stacked vertically.
 * Failures are last, which draws them on top.
 */
export function buildMarkerPaths(
  points: readonly ChartPoint[],
): { outcome: RatedOutcome; path: string }[] {
  const allSeries = RATED_OUTCOMES.map((outcome) => {
    const positions = points.filter(({ meals }) => meals.some((meal) => meal.outcome === outcome));
    return { outcome, positions, coveredCells: findCoveredCells(positions) };
  });

  return allSeries.map((series) => {
    const markers = series.positions.map(({ x, y }) => {
      const stack = allSeries.filter(({ coveredCells }) => coveredCells.has(getCellKey(x, y)));
      const yOffset = (stack.indexOf(series) - (stack.length - 1) / 2) * STACK_SPACING;
      return buildMarkerPath(series.outcome, { x, y: y + yOffset });
    });
    return { outcome: series.outcome, path: markers.join('') };
  });
}
