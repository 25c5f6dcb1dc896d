import type { Estimate } from '@withmeals/contract';
import type { ReactNode } from 'react';

import { NutrientFields } from '@/components/common/NutrientFields';
import { Badge, Caption, Card, Heading, Row, useAnnouncement } from '@/design-system';
import { commonText } from '@/locales/en/common';
import { estimateText } from '@/locales/en/estimate';

export function EstimateCard({ estimate }: { estimate: Estimate }): ReactNode {
  useAnnouncement(`${estimateText.result}: ${commonText.formatFat(estimate.fatG)}`);
  return (
    <Card>
      <Heading>{estimateText.result}</Heading>
      {estimate.confidence && (
        <Row>
          <Badge
            icon="estimate"
            status="neutral"
            label={estimateText.confidence[estimate.confidence]}
          />
        </Row>
      )}
      <NutrientFields testIDPrefix="estimate" />
      <Caption>{estimateText.resultHelp}</Caption>
    </Card>
  );
}
