import { memo, type ReactNode } from 'react';

import { Figure } from '@/components/common/Figure';
import { Caption, Card, Divider, Row } from '@/design-system';
import { type Meal, OUTCOMES } from '@/domain/meal';
import { summarizeByProduct } from '@/domain/productStatistics';
import { summarizeBySize, summarizeOutcomes } from '@/domain/statistics';
import { commonText, outcomeText } from '@/locales/en/common';
import { formatInteger } from '@/utils/numberFormatting';

import { InteractiveChart } from './InteractiveChart';
import { MedianCard } from './MedianCard';
import { OutcomeMarker } from './OutcomeMarker';
import { ProductCard } from './ProductCard';

export const ReviewSummary = memo(function ReviewSummary({ meals }: { meals: Meal[] }): ReactNode {
  const overall = summarizeOutcomes(meals);
  return (
    <>
      <Card>
        <InteractiveChart meals={meals} />
        <Divider />
        <Row wraps justify="space-between">
          {OUTCOMES.map((outcome) => (
            <Figure
              key={outcome}
              marker={outcome !== 'unrated' && <OutcomeMarker outcome={outcome} />}
              value={formatInteger(overall.outcomeCounts[outcome])}
              label={outcomeText[outcome]}
            />
          ))}
        </Row>
      </Card>
      <MedianCard overall={overall} sizes={summarizeBySize(meals)} />
      <Caption>{commonText.disclaimer}</Caption>
      {overall.ratedCount > 0 && <ProductCard products={summarizeByProduct(meals)} />}
    </>
  );
});
