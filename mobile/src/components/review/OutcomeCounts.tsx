import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Figure } from '@/components/common/Figure';
import { OUTCOME_STATUSES } from '@/constants/outcomeStatuses';
import { Column, Row, useColors, useIsNarrow } from '@/design-system';
import { buildLegendPath, MARKER_SIZE } from '@/domain/chartMarkers';
import { type Outcome, OUTCOMES, type RatedOutcome } from '@/domain/meal';
import { outcomeText } from '@/locales/en/common';
import { formatInteger } from '@/utils/numberFormatting';

/** The window width below which the four counts form two rows. */
const SINGLE_ROW_MIN_WIDTH = 360;

function OutcomeMarker({ outcome }: { outcome: RatedOutcome }): ReactNode {
  const { marker } = useColors().status[OUTCOME_STATUSES[outcome]];
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
      <Path d={buildLegendPath(outcome)} fill={marker} />
    </Svg>
  );
}

export function OutcomeCounts({ counts }: { counts: Record<Outcome, number> }): ReactNode {
  const isNarrow = useIsNarrow(SINGLE_ROW_MIN_WIDTH);
  return (
    <Row wraps justify="space-between">
      {OUTCOMES.map((outcome) => (
        <Column key={outcome} style={isNarrow && { minWidth: '48%' }}>
          <Figure
            marker={outcome !== 'unrated' && <OutcomeMarker outcome={outcome} />}
            value={formatInteger(counts[outcome])}
            label={outcomeText[outcome]}
          />
        </Column>
      ))}
    </Row>
  );
}
