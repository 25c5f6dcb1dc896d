import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MealSummary } from '@/components/common/MealSummary';
import { LoadError, LoadingIndicator } from '@/components/common/QueryResult';
import { EmptyState, ListCardSegment, spacing } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { listMealAmounts } from '@/domain/mealFormatting';
import { useMealList } from '@/hooks/useMealList';
import { homeText } from '@/locales/en/home';

const MealRow = memo(function MealRow({ meal }: { meal: Meal }): ReactNode {
  return (
    <MealSummary
      meal={meal}
      details={listMealAmounts(meal)}
      accessibilityHint={homeText.rowHint}
      onPress={() => router.navigate(`/meals/${meal.id}/actions`)}
      testID="meal-row"
    />
  );
});

interface MealListProps {
  header?: ReactElement;
  searchText?: string;
}

export function MealList({ header, searchText = '' }: MealListProps): ReactNode {
  const list = useMealList(searchText);
  const meals = list.data ?? [];

  function loadNextPage(): void {
    if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
  }

  function renderStatus(): ReactElement | null {
    if (list.isError) {
      return <LoadError onRetry={list.isFetchNextPageError ? loadNextPage : list.refetch} />;
    }
    if (list.isPending || list.hasNextPage) return <LoadingIndicator />;
    if (meals.length > 0) return null;
    if (searchText.trim() !== '') {
      return <EmptyState icon="search" message={homeText.noSearchResults} />;
    }
    return <EmptyState icon="meal" message={homeText.noMeals} />;
  }

  return (
    <FlashList
      // A new first meal restarts the list at the top, even if it was repeated from far down.
      key={meals[0]?.id}
      data={meals}
      keyExtractor={(meal) => meal.id}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === meals.length - 1}>
          <MealRow meal={item} />
        </ListCardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={renderStatus()}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // The default anchors the scroll position, which would hide a notice that appears above.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="meal-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
