import { FlashList } from '@shopify/flash-list';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderButton } from '@/components/common/HeaderButton';
import { QueryResult } from '@/components/common/QueryResult';
import { Column, ListCardSegment, SegmentedControl, spacing } from '@/design-system';
import { useDateRangeParam } from '@/hooks/useDateRangeParam';
import { useMealsInRange } from '@/hooks/useMealsInRange';
import { exportText } from '@/locales/en/export';
import { dateRangeText, reviewText } from '@/locales/en/review';

import { MealTableHeader, MealTableRow } from './MealTable';
import { ReviewSummary } from './ReviewSummary';

export function ReviewScreen(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [range, setRange] = useDateRangeParam();
  const mealsQuery = useMealsInRange(range);
  const meals = mealsQuery.isSuccess ? mealsQuery.data : [];

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          label={exportText.title}
          onPress={() => router.navigate({ pathname: '/export', params: { range } })}
          testID="review-export"
        />
      ),
    });
  }, [navigation, range]);

  const header = (
    <>
      <Column gap="md" style={styles.summary}>
        <SegmentedControl
          label={reviewText.dateRange}
          options={dateRangeText}
          value={range}
          onChange={setRange}
        />
        <QueryResult query={mealsQuery}>
          {(data) => <ReviewSummary key={range} meals={data} />}
        </QueryResult>
      </Column>
      {meals.length > 0 && <MealTableHeader />}
    </>
  );

  return (
    <FlashList
      data={meals}
      keyExtractor={(meal) => meal.id}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={false} isLast={index === meals.length - 1}>
          <MealTableRow meal={item} />
        </ListCardSegment>
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.xl,
      }}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
