import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FailureNotice } from '@/components/common/FailureNotice';
import { Figure } from '@/components/common/Figure';
import { Button, FieldError, Row, spacing } from '@/design-system';
import { formatUnits } from '@/domain/doseFormatting';
import { calculateLiveTotals, type MealFormValues } from '@/domain/mealForm';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { commonText } from '@/locales/en/common';
import { mealEntryText } from '@/locales/en/mealEntry';

interface MealFormFooterProps {
  save: AsyncAction<[]>;
  isClosing: boolean;
}

export function MealFormFooter({ save, isClosing }: MealFormFooterProps): ReactNode {
  const { control } = useFormContext<MealFormValues>();
  const { errors, isSubmitted } = useFormState({ control });
  const [doses, fatText] = useWatch({ control, name: ['doses', 'fatG'] });
  const { totalLipase, lipasePerGFat } = calculateLiveTotals(doses, fatText);

  return (
    <>
      {/* Save scrolls to an invalid text field by focusing it, but the time has no text field. */}
      {isSubmitted && errors.eatenAt && <FieldError message={mealEntryText.checkTime} />}
      <FailureNotice failure={save.failure} message={commonText.saveFailed} />
      <Row gap="lg" wraps style={styles.row}>
        <Figure
          value={formatUnits(totalLipase)}
          label={mealEntryText.totalLipase}
          testID="meal-total-lipase"
        />
        <Figure
          value={formatUnits(lipasePerGFat)}
          label={mealEntryText.perGFat}
          testID="meal-ratio"
        />
        <Button
          ignoresSecondTap
          label={commonText.save}
          isBusy={save.isRunning}
          disabled={isClosing}
          onPress={save.run}
          style={styles.save}
          testID="meal-save"
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
  save: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
