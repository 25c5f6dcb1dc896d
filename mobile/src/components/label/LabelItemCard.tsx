import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import { NutrientFields } from '@/components/common/NutrientFields';
import { Card, Heading, IconButton, SegmentedControl, SplitRow } from '@/design-system';
import type { LabelFormValues } from '@/domain/labelCalculator';
import { commonText } from '@/locales/en/common';
import { labelText } from '@/locales/en/label';

export function LabelItemCard({
  index,
  onRemove,
}: {
  index: number;
  onRemove?: () => void;
}): ReactNode {
  const { control } = useFormContext<LabelFormValues>();
  const {
    field: { value: basis, onChange: setBasis },
  } = useController({ control, name: `items.${index}.basis` });

  return (
    <Card>
      <SplitRow>
        <Heading>{labelText.formatItemTitle(index)}</Heading>
        {onRemove && (
          <IconButton
            ignoresSecondTap
            icon="close"
            label={labelText.formatRemoveItem(index)}
            onPress={onRemove}
          />
        )}
      </SplitRow>
      <SegmentedControl
        label={labelText.basis}
        options={labelText.basisOptions}
        value={basis}
        onChange={setBasis}
      />
      <NutrientFields namePrefix={`items.${index}.`} testIDPrefix={`label-${index + 1}`} />
      <FormTextField
        control={control}
        name={`items.${index}.amount`}
        label={labelText.amount[basis]}
        unit={basis === 'per_100_g' ? commonText.gramUnit : undefined}
        inputMode="decimal"
        testID={`label-${index + 1}-amount`}
      />
    </Card>
  );
}
