import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, spacing } from '@/design-system';
import { useFrequentMeals } from '@/hooks/useMeals';
import { homeText } from '@/locales/en/home';

export function FrequentMealChips(): ReactNode {
  const frequentMeals = useFrequentMeals();
  if (frequentMeals.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {frequentMeals.map((meal) => (
        <Chip
          key={meal.id}
          icon="repeat"
          label={meal.name}
          aria-label={homeText.formatRepeat(meal.name)}
          numberOfLines={1}
          onPress={() => router.navigate(`/meals/${meal.id}/repeat`)}
          style={styles.chip}
          testID="frequent-meal"
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: { maxWidth: 260 },
});
