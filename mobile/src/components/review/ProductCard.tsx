import { Fragment, type ReactNode } from 'react';

import { Caption, Card, Column, Divider, Label, Row, Text, useIsNarrow } from '@/design-system';
import { formatSnapshotLabel, formatUnits } from '@/domain/doseFormatting';
import { OUTCOMES } from '@/domain/meal';
import { isSingleProduct, type ProductSummary } from '@/domain/productStatistics';
import { outcomeText } from '@/locales/en/common';
import { reviewText } from '@/locales/en/review';
import { formatInteger } from '@/utils/numberFormatting';

function MedianRow({ unit, median }: { unit: string; median: number | null }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Row justify="space-between" wraps={isNarrow}>
      <Text>{reviewText.formatMedianOf(unit)}</Text>
      <Text variant="strong" style={{ flexShrink: 0 }}>
        {formatUnits(median)}
      </Text>
    </Row>
  );
}

function ProductRow({ summary }: { summary: ProductSummary }): ReactNode {
  const { product, outcomeCounts, medianLipasePerGFat, medianProteasePerGProtein } = summary;
  const counts = OUTCOMES.map(
    (outcome) => `${formatInteger(outcomeCounts[outcome])} ${outcomeText[outcome].toLowerCase()}`,
  );

  return (
    <Column accessible gap="xs" testID="review-product">
      <Text variant="strong">
        {isSingleProduct(product)
          ? formatSnapshotLabel(product)
          : reviewText.productGroups[product]}
      </Text>
      <Caption>{counts.join(' · ')}</Caption>
      {product !== 'no_pills' && (
        <MedianRow unit={reviewText.lipasePerGFat} median={medianLipasePerGFat} />
      )}
      {medianProteasePerGProtein !== null && (
        <MedianRow unit={reviewText.proteasePerGProtein} median={medianProteasePerGProtein} />
      )}
    </Column>
  );
}

export function ProductCard({ products }: { products: ProductSummary[] }): ReactNode {
  return (
    <Card>
      <Label role="heading">{reviewText.byProduct}</Label>
      {products.map((summary) => (
        <Fragment key={summary.key}>
          <ProductRow summary={summary} />
          <Divider />
        </Fragment>
      ))}
      <Caption>{reviewText.productNote}</Caption>
    </Card>
  );
}
