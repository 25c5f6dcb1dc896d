import { subDays } from 'date-fns/subDays';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Chip, Column, FieldError, Label, Row, SplitRow } from '@/design-system';
import type { MealFormValues } from '@/domain/mealForm';
import { mealEntryText } from '@/locales/en/mealEntry';
import { useClock } from '@/providers/ClockProvider';
import { useServices } from '@/providers/ServicesContext';
import { combineDateAndTime } from '@/utils/combineDateAndTime';
import { formatRelativeDate, formatTime } from '@/utils/dateFormatting';

const PICKER_MODES = ['date', 'time'] as const;

export function EatenAtField(): ReactNode {
  const { DateTimePicker } = useServices();
  const { today, uses24HourClock } = useClock();
  const { control, setValue } = useFormContext<MealFormValues>();
  const {
    field: { value: eatenAt },
    fieldState: { error },
  } = useController({ control, name: 'eatenAt' });
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);
  const chipLabels = {
    date: formatRelativeDate(eatenAt, today),
    time: formatTime(eatenAt, uses24HourClock),
  };

  function setEatenAt(date: Date | number, time: Date | number): void {
    setValue('eatenAt', combineDateAndTime(date, time), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Column gap="xs">
      <SplitRow>
        <Label>{mealEntryText.eatenAt}</Label>
        <SplitRow justify="flex-start">
          {PICKER_MODES.map((mode) => (
            <Chip
              key={mode}
              label={chipLabels[mode]}
              aria-label={`${mealEntryText.pickerLabels[mode]}: ${chipLabels[mode]}`}
              aria-expanded={mode === openMode}
              isSelected={mode === openMode}
              onPress={() => {
                Keyboard.dismiss();
                setOpenMode(mode === openMode ? null : mode);
              }}
              testID={`meal-${mode}`}
            />
          ))}
        </SplitRow>
      </SplitRow>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={new Date(eatenAt)}
          uses24HourClock={uses24HourClock}
          onChange={(value) =>
            openMode === 'date' ? setEatenAt(value, eatenAt) : setEatenAt(eatenAt, value)
          }
          onClose={() => setOpenMode(null)}
        />
      )}
      {error && (
        <>
          <FieldError message={error.message} />
          <Row justify="flex-end">
            <Chip
              label={mealEntryText.yesterday}
              onPress={() => setEatenAt(subDays(today, 1), eatenAt)}
            />
          </Row>
        </>
      )}
    </Column>
  );
}
