import { type ReactNode, useRef } from 'react';

import { FailureNotice } from '@/components/common/FailureNotice';
import { Caption, Card, Column, Heading } from '@/design-system';
import { calculateTotalPills } from '@/domain/dose';
import type { Meal, RatedOutcome } from '@/domain/meal';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatDateTime } from '@/hooks/useFormatDateTime';
import { useRateMeal } from '@/hooks/useRateMeal';
import { commonText } from '@/locales/en/common';
import { homeText } from '@/locales/en/home';

import { OutcomeButtons } from './OutcomeButtons';

/**
 * The next meal appears under the same buttons, so a double tap would rate it too. Unlike
 * `ignoresSecondTap`, this also covers a neighboring button and a screen reader's press.
 */
const DOUBLE_TAP_GUARD_MS = 700;

export function RatingCard({ meal }: { meal: Meal }): ReactNode {
  const formatDateTime = useFormatDateTime();
  const rateMeal = useRateMeal();
  const lastRatingTime = useRef(-Infinity);

  const rate = useAsyncAction(async (ratedMeal: Meal, outcome: RatedOutcome) => {
    if (performance.now() - lastRatingTime.current < DOUBLE_TAP_GUARD_MS) return;
    await rateMeal(ratedMeal, outcome);
    lastRatingTime.current = performance.now();
  });

  return (
    <Card isHighlighted testID="rating-card">
      <Column>
        <Heading variant="strong">{homeText.formatRatingQuestion(meal.name)}</Heading>
        <Caption>
          {formatDateTime(meal.eatenAt)} · {commonText.formatPills(calculateTotalPills(meal.doses))}
        </Caption>
      </Column>
      <OutcomeButtons onSelect={(outcome) => rate.run(meal, outcome)} />
      <FailureNotice failure={rate.failure} />
    </Card>
  );
}
