import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Column, spacing, Toast } from '@/design-system';
import { homeText } from '@/locales/en/home';
import { useToast } from '@/providers/ToastProvider';

import { FrequentMealChips } from './FrequentMealChips';

interface HomeFooterProps {
  showsFrequentMeals: boolean;
  onLogMeal: () => void;
}

export function HomeFooter({ showsFrequentMeals, onLogMeal }: HomeFooterProps): ReactNode {
  const toast = useToast();
  return (
    <Column gap="xs" style={styles.footer}>
      {toast && (
        <View style={styles.inset}>
          <Toast {...toast} />
        </View>
      )}
      {showsFrequentMeals && <FrequentMealChips />}
      <View style={styles.inset}>
        <Button icon="add" label={homeText.logMeal} onPress={onLogMeal} testID="home-log-meal" />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  inset: { paddingHorizontal: spacing.lg },
});
