import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Caption, Column, spacing, SplitRow, Text, Touchable } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { useFormatDateTime } from '@/hooks/useFormatDateTime';
import { outcomeText } from '@/locales/en/common';
import { useClock } from '@/providers/ClockProvider';
import { formatRelativeDate } from '@/utils/dateFormatting';

import { OutcomeBadge } from './OutcomeBadge';

interface MealSummaryProps {
  meal: Meal;
  /** The figures below the name. */
  details: string[];
  /** Shows the date without the time, which leaves width for longer details. */
  hidesTime?: boolean;
  onPress?: () => void;
  accessibilityHint?: string;
  testID?: string;
}

/** A meal's name, outcome, figures and time. Screen readers read it as one sentence. */
export function MealSummary({
  meal,
  details,
  hidesTime,
  onPress,
  ...props
}: MealSummaryProps): ReactNode {
  const { today } = useClock();
  const formatDateTime = useFormatDateTime();
  const dateTime = hidesTime
    ? formatRelativeDate(meal.eatenAt, today)
    : formatDateTime(meal.eatenAt);
  const containerProps = {
    'aria-label': [meal.name, dateTime, ...details, outcomeText[meal.outcome]].join(', '),
    style: styles.container,
    ...props,
  };

  const content = (
    <>
      <SplitRow align="flex-start">
        <Text variant="strong" style={styles.name}>
          {meal.name}
        </Text>
        <OutcomeBadge outcome={meal.outcome} />
      </SplitRow>
      <SplitRow>
        <Caption>{details.join(' · ')}</Caption>
        <Caption>{dateTime}</Caption>
      </SplitRow>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <Column accessible {...containerProps}>
      {content}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.md },
  // The badge moves to its own line when it would leave the name less than this basis. Yoga
  // ignores the basis of a lone flexible child that can also shrink.
  name: { flexGrow: 1, flexShrink: 0, flexBasis: 120, minWidth: 0 },
});
