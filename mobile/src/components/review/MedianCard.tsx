import type { ReactNode } from 'react';

import { Caption, Card, Column, Divider, Label, Metric, SplitRow, Text } from '@/design-system';
import { formatUnits } from '@/domain/doseFormatting';
import type { OutcomeSummary, SizeSummary } from '@/domain/statistics';
import { reviewText } from '@/locales/en/review';

function OverallMedian({ medianLipasePerGFat, medianSampleSize }: OutcomeSummary): ReactNode {
  if (medianLipasePerGFat !== null) {
    return (
      <Metric
        label={reviewText.formatMedianLabel(medianSampleSize)}
        value={formatUnits(medianLipasePerGFat)}
        unit={reviewText.lipasePerGFat}
        testID="review-median"
      />
    );
  }
  return (
    <Column gap="xs">
      <Caption>{reviewText.median}</Caption>
      <Text variant="subheading" testID="review-median">
        {reviewText.notEnoughMeals}
      </Text>
    </Column>
  );
}

function SizeRow({ summary }: { summary: SizeSummary }): ReactNode {
  const { size, medianLipasePerGFat } = summary;
  const workedShare = reviewText.formatWorkedShare(summary);
  const median = formatUnits(medianLipasePerGFat);
  const spokenMedian =
    medianLipasePerGFat === null
      ? reviewText.notEnoughMeals
      : `${median} ${reviewText.lipasePerGFat}`;

  return (
    <SplitRow accessible aria-label={`${reviewText.sizes[size]}, ${workedShare}, ${spokenMedian}`}>
      <Column style={{ flexShrink: 1 }}>
        <Text>{reviewText.sizes[size]}</Text>
        <Caption>{workedShare}</Caption>
      </Column>
      <Text variant="subheading">{median}</Text>
    </SplitRow>
  );
}

export function MedianCard({
  overall,
  sizes,
}: {
  overall: OutcomeSummary;
  sizes: SizeSummary[];
}): ReactNode {
  return (
    <Card>
      <OverallMedian {...overall} />
      {overall.ratedCount > 0 && (
        <>
          <Divider />
          <Label role="heading">{reviewText.bySize}</Label>
          {sizes.map((summary) => (
            <SizeRow key={summary.size} summary={summary} />
          ))}
        </>
      )}
      {sizes.some((summary) => summary.medianLipasePerGFat === null) && (
        <Caption>{reviewText.medianRule}</Caption>
      )}
    </Card>
  );
}
