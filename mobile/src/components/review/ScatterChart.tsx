import { Fragment, type ReactNode, useMemo } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { OUTCOME_STATUSES } from '@/constants/outcomeStatuses';
import { fontFamily, useColors } from '@/design-system';
import type { ChartLayout, Position } from '@/domain/chartLayout';
import { buildMarkerPaths, MARKER_HALO_WIDTH } from '@/domain/chartMarkers';

const SELECTION_RADIUS = 17;

interface ScatterChartProps {
  layout: ChartLayout;
  selection?: Position;
}

export function ScatterChart({ layout, selection }: ScatterChartProps): ReactNode {
  const colors = useColors();
  const markerPaths = useMemo(() => buildMarkerPaths(layout.points), [layout]);

  return (
    <Svg width={layout.width} height={layout.height}>
      <Path d={layout.gridPath} stroke={colors.divider} />
      {layout.labels.map(({ text, x, y, anchor }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={colors.secondaryText}
          fontFamily={fontFamily.regular}
          fontSize={layout.fontSize}
        >
          {text}
        </Text>
      ))}
      {markerPaths.map(({ outcome, path }) => (
        <Fragment key={outcome}>
          {/* The halo separates these markers from the ones below them. */}
          <Path d={path} fill="none" stroke={colors.card} strokeWidth={MARKER_HALO_WIDTH} />
          <Path
            d={path}
            fill={colors.status[OUTCOME_STATUSES[outcome]].marker}
            testID={`chart-${outcome.replace('_', '-')}`}
          />
        </Fragment>
      ))}
      {selection && (
        <Circle
          cx={selection.x}
          cy={selection.y}
          r={SELECTION_RADIUS}
          fill="none"
          stroke={colors.action}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
