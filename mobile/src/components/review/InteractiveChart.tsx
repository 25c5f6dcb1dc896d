import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Caption, EmptyState, spacing, useFontScale } from '@/design-system';
import { calculateChartLayout } from '@/domain/chartLayout';
import { findNearestPoint } from '@/domain/chartMarkers';
import type { Meal } from '@/domain/meal';
import { reviewText } from '@/locales/en/review';

import { ScatterChart } from './ScatterChart';
import { SelectedMeals } from './SelectedMeals';

const BASE_HEIGHT = 232;
const BASE_FONT_SIZE = 12;
/** The width that the tick labels need at `BASE_FONT_SIZE`. They grow only as far as they fit. */
const BASE_WIDTH = 256;
/** The screen's and the card's padding, on both sides. */
const HORIZONTAL_PADDING = 4 * spacing.lg;
const TAP_RADIUS = 24;

export function InteractiveChart({ meals }: { meals: Meal[] }): ReactNode {
  const width = useWindowDimensions().width - HORIZONTAL_PADDING;
  const scale = useFontScale(width / BASE_WIDTH);
  const layout = useMemo(
    () =>
      calculateChartLayout(meals, {
        width,
        height: BASE_HEIGHT * scale,
        fontSize: BASE_FONT_SIZE * scale,
      }),
    [meals, width, scale],
  );
  // A meal identifies the selection, because an edit can move every point.
  const [selectedMealId, setSelectedMealId] = useState<string>();

  if (layout.points.length === 0) return <EmptyState icon="chart" message={reviewText.empty} />;
  const selectedPoint = layout.points.find((point) =>
    point.meals.some(({ id }) => id === selectedMealId),
  );

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={layout.description}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent: { locationX: x, locationY: y } }) =>
          setSelectedMealId(findNearestPoint(layout.points, { x, y }, TAP_RADIUS)?.meals[0]?.id)
        }
        style={styles.touchArea}
        testID="review-chart"
      >
        <ScatterChart layout={layout} selection={selectedPoint} />
      </View>
      {selectedPoint ? (
        <SelectedMeals
          key={selectedMealId}
          meals={selectedPoint.meals}
          onClear={() => setSelectedMealId(undefined)}
        />
      ) : (
        <Caption style={styles.hint}>{reviewText.chartHint}</Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Touch coordinates are relative to the touched view, which must not be a node of the SVG.
  touchArea: { pointerEvents: 'box-only' },
  hint: { textAlign: 'center' },
});
