import type { ChartPoint, Position } from './chartLayout';
import { RATED_OUTCOMES, type RatedOutcome } from './meal';

/** The side of the square that contains a marker. */
export const MARKER_SIZE = 12;
export const MARKER_HALO_WIDTH = 2;
const MARKER_SPACING = 10;

interface Marker extends Position {
  outcome: RatedOutcome;
  point: ChartPoint;
}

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

/** Outcomes that share a point stand side by side, so that each keeps its exact lipase position. */
function createMarkers(points: readonly ChartPoint[]): Marker[] {
  return points.flatMap((point) => {
    const outcomes = RATED_OUTCOMES.filter((outcome) =>
      point.meals.some((meal) => meal.outcome === outcome),
    );
    return outcomes.map((outcome, index) => {
      const xOffset = (index - (outcomes.length - 1) / 2) * MARKER_SPACING;
      return { outcome, point, x: point.x + xOffset, y: point.y };
    });
  });
}

/**
 * Returns one SVG path for each outcome, so the node count does not depend on the meal count.
 * Failures are last, which draws them on top where neighboring points overlap.
 */
export function buildMarkerPaths(
  points: readonly ChartPoint[],
): { outcome: RatedOutcome; path: string }[] {
  const markers = createMarkers(points);
  return RATED_OUTCOMES.map((outcome) => ({
    outcome,
    path: markers
      .filter((marker) => marker.outcome === outcome)
      .map((marker) => buildMarkerPath(outcome, marker))
      .join(''),
  }));
}

/** Returns the point of the marker that is nearest to `position`, within `maxDistance`. */
export function findNearestPoint(
  points: readonly ChartPoint[],
  position: Position,
  maxDistance: number,
): ChartPoint | null {
  const measureDistance = ({ x, y }: Position): number =>
    Math.hypot(x - position.x, y - position.y);
  const [nearestMarker] = createMarkers(points)
    .filter((marker) => measureDistance(marker) <= maxDistance)
    .sort((first, second) => measureDistance(first) - measureDistance(second));
  return nearestMarker?.point ?? null;
}
