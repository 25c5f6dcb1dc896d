import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { OUTCOME_STATUSES } from '@/constants/outcomeStatuses';
import { useColors } from '@/design-system';
import { buildLegendPath, MARKER_SIZE } from '@/domain/chartMarkers';
import type { RatedOutcome } from '@/domain/meal';

export function OutcomeMarker({ outcome }: { outcome: RatedOutcome }): ReactNode {
  const { marker } = useColors().status[OUTCOME_STATUSES[outcome]];
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Path d={buildLegendPath(outcome)} fill={marker} />
    </Svg>
  );
}
