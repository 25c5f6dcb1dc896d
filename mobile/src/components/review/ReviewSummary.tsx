import { memo, type ReactNode } from 'react';

import { Caption, Card, Divider } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { summarizeByProduct } from '@/domain/productStatistics';
import { summarizeBySize, summarizeOutcomes } from '@/domain/statistics';
import { commonText } from '@/locales/en/common';

import { InteractiveChart } from './InteractiveChart';
import { MedianCard } from './MedianCard';
import { OutcomeCounts } from './OutcomeCounts';
import { ProductCard } from './ProductCard';

export const ReviewSummary = memo(function ReviewSummary({ meals }: { meals: Meal[] }): ReactNode {
  const overall = summarizeOutcomes(meals);
  return (
    <>
      <Card>
        <InteractiveChart meals={meals} />
        <Divider />
        <OutcomeCounts counts={overall.outcomeCounts} />
      </Card>
      <MedianCard overall={overall} sizes={summarizeBySize(meals)} />
      <Caption>{commonText.disclaimer}</Caption>
      {overall.ratedCount > 0 && <ProductCard products={summarizeByProduct(meals)} />}
    </>
  );
});
