import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, spacing } from '@/design-system';
import { usesEnzyme } from '@/domain/doseForm';
import type { Enzyme } from '@/domain/enzyme';
import type { MealFormValues } from '@/domain/mealForm';
import { useEnzymes } from '@/hooks/useEnzymes';
import { mealEntryText } from '@/locales/en/mealEntry';

/**
 * Adds a dose of an enzyme that the meal does not use yet, or asks for a new enzyme if none is
 * left.
 */
export function AddDoseButton({ onAdd }: { onAdd: (enzyme: Enzyme) => void }): ReactNode {
  const { data: enzymes = [] } = useEnzymes();
  const { getValues } = useFormContext<MealFormValues>();

  function addDose(): void {
    const unusedEnzyme = enzymes.find(
      ({ id, archived }) => !archived && !usesEnzyme(getValues('doses'), id),
    );
    if (unusedEnzyme) onAdd(unusedEnzyme);
    else router.navigate('/enzymes/new');
  }

  return (
    <Button
      variant="text"
      icon="add"
      label={mealEntryText.addEnzyme}
      onPress={addDose}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
