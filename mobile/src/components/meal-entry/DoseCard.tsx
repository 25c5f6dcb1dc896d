import type { ReactNode } from 'react';
import { Controller, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, Notice, Row, Select, spacing, Stepper } from '@/design-system';
import { PILLS_RANGE } from '@/domain/dose';
import {
  differsFromEarlierDoses,
  type DoseFields,
  findEditedStrength,
  type MealFormMode,
  switchDoseEnzyme,
  usesEnzyme,
} from '@/domain/doseForm';
import { formatDoses, formatEnzymeLabel, formatSnapshotLabel } from '@/domain/doseFormatting';
import type { MealFormValues } from '@/domain/mealForm';
import { useEnzymes } from '@/hooks/useEnzymes';
import { mealEntryText } from '@/locales/en/mealEntry';

interface DoseCardProps {
  index: number;
  mode: MealFormMode;
  onRemove?: () => void;
}

export function DoseCard({ index, mode, onRemove }: DoseCardProps): ReactNode {
  const { data: enzymes = [] } = useEnzymes();
  const { control, setValue } = useFormContext<MealFormValues>();
  const doses = useWatch({ control, name: 'doses' });
  const dose = doses[index];
  if (!dose) return null;

  const { enzymeId } = dose.enzyme;
  const enzymeLabel = formatSnapshotLabel(dose.enzyme);
  const options = enzymes
    .filter(
      ({ id, archived }) => !archived || (mode === 'edit' && id === dose.earlierDoses[0]?.enzymeId),
    )
    .map((enzyme) => ({
      value: enzyme.id,
      label: enzyme.id === enzymeId ? enzymeLabel : formatEnzymeLabel(enzyme),
    }));

  const editedStrength = findEditedStrength(dose.enzyme, enzymes);
  const unusedActiveEnzyme = enzymes.find(({ id, isActive }) => isActive && !usesEnzyme(doses, id));

  const updateDose = ({ enzyme, pills }: DoseFields): void => {
    setValue(`doses.${index}.enzyme`, enzyme, { shouldDirty: true });
    setValue(`doses.${index}.pills`, pills, { shouldDirty: true });
  };

  const selectEnzyme = (selectedId: string): void => {
    const enzyme = enzymes.find(({ id }) => id === selectedId);
    if (enzyme) updateDose(switchDoseEnzyme(dose, enzyme, mode));
  };

  return (
    <Card style={styles.card}>
      <Column>
        <Row align="flex-start">
          <Column fills>
            <Select
              variant="inline"
              label={mealEntryText.enzyme}
              options={options}
              value={enzymeId}
              onChange={selectEnzyme}
              testID={index === 0 ? 'meal-enzyme' : `meal-enzyme-${index + 1}`}
            />
          </Column>
          {onRemove && (
            <IconButton
              ignoresSecondTap
              icon="close"
              label={mealEntryText.formatRemoveDose(enzymeLabel)}
              onPress={onRemove}
            />
          )}
        </Row>
        <Controller
          control={control}
          name={`doses.${index}.pills`}
          render={({ field: { ref, value, onChange }, fieldState }) => (
            <Stepper
              ref={ref}
              labels={mealEntryText.formatStepperLabels(enzymeLabel)}
              unit={mealEntryText.formatPillUnit(value)}
              range={PILLS_RANGE}
              value={value}
              onChange={onChange}
              error={fieldState.error?.message}
              testID={index === 0 ? 'meal-pills' : `meal-pills-${index + 1}`}
            />
          )}
        />
      </Column>
      {editedStrength && (
        <Notice
          message={mealEntryText.describeEditedStrength(dose.enzyme, editedStrength)}
          action={{
            label: mealEntryText.useNewStrength,
            onPress: () => updateDose({ ...dose, enzyme: editedStrength }),
          }}
        />
      )}
      {mode === 'repeat' && differsFromEarlierDoses(dose) && (
        <Notice message={mealEntryText.describeEarlierDose(formatDoses(dose.earlierDoses))} />
      )}
      {mode === 'repeat' && index === 0 && unusedActiveEnzyme && (
        <Notice
          message={mealEntryText.describeInactiveEnzyme(enzymeLabel)}
          action={{
            label: mealEntryText.formatUseEnzyme(formatEnzymeLabel(unusedActiveEnzyme)),
            onPress: () => selectEnzyme(unusedActiveEnzyme.id),
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs } });
