import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OutcomeBadge } from '@/components/common/OutcomeBadge';
import {
  Caption,
  ListCardSegment,
  spacing,
  SplitRow,
  Text,
  Touchable,
  useFontScale,
} from '@/design-system';
import { calculateLipasePerGFat, calculateTotalLipase } from '@/domain/dose';
import { formatDoses, formatUnits } from '@/domain/doseFormatting';
import type { Meal } from '@/domain/meal';
import { useFormatDateTime } from '@/hooks/useFormatDateTime';
import { commonText, outcomeText } from '@/locales/en/common';
import { reviewText } from '@/locales/en/review';
import { formatDecimal } from '@/utils/numberFormatting';

/** Minimum widths at the default text size. A longer number widens its cell and is never cut. */
const NAME_WIDTH = 88;
const NUMBER_WIDTHS = [32, 56, 48];

function TableCells({
  name,
  numbers,
  isHeader,
}: {
  name: string;
  numbers: string[];
  isHeader?: boolean;
}): ReactNode {
  const fontScale = useFontScale();
  const color = isHeader ? 'secondaryText' : 'text';
  return (
    <SplitRow align="baseline" justify="flex-end" style={isHeader && styles.row}>
      <Text
        variant={isHeader ? 'label' : 'strong'}
        color={color}
        style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}
      >
        {name}
      </Text>
      <SplitRow justify="flex-end">
        {NUMBER_WIDTHS.map((width, index) => (
          <Text
            key={index}
            variant={isHeader ? 'label' : 'caption'}
            color={color}
            style={{ minWidth: Math.ceil(width * fontScale), textAlign: 'right' }}
          >
            {numbers[index]}
          </Text>
        ))}
      </SplitRow>
    </SplitRow>
  );
}

export function MealTableHeader(): ReactNode {
  const { meal, fat, lipase, ratio } = reviewText.columns;
  return (
    <ListCardSegment isFirst isLast={false}>
      <TableCells isHeader name={meal} numbers={[fat, lipase, ratio]} />
    </ListCardSegment>
  );
}

export const MealTableRow = memo(function MealTableRow({ meal }: { meal: Meal }): ReactNode {
  const dateTime = useFormatDateTime()(meal.eatenAt);
  const totalLipase = calculateTotalLipase(meal.doses);
  const ratio = formatUnits(calculateLipasePerGFat(meal));
  const details = [
    formatDoses(meal.doses),
    commonText.formatProtein(meal.proteinG),
    ...(meal.carbsG === null ? [] : [commonText.formatCarbs(meal.carbsG)]),
  ];
  const spokenFigures = [
    commonText.formatFat(meal.fatG),
    commonText.formatLipase(totalLipase),
    commonText.formatRatio(ratio),
  ];
  const spokenParts = [
    meal.name,
    dateTime,
    ...spokenFigures,
    ...details,
    outcomeText[meal.outcome],
    meal.notes,
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityHint={reviewText.rowHint}
      onPress={() => router.navigate(`/meals/${meal.id}/edit`)}
      style={styles.row}
      testID="review-row"
    >
      <TableCells
        name={meal.name}
        numbers={[formatDecimal(meal.fatG), formatUnits(totalLipase), ratio]}
      />
      <Caption>{details.join(' · ')}</Caption>
      {meal.notes !== null && (
        <Caption color="text" numberOfLines={2}>
          {meal.notes}
        </Caption>
      )}
      <SplitRow>
        <Caption>{dateTime}</Caption>
        <OutcomeBadge outcome={meal.outcome} />
      </SplitRow>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 0, minWidth: 0 },
  row: { gap: spacing.xs, paddingVertical: spacing.md },
});
