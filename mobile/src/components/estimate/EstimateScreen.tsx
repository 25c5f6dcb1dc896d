import { zodResolver } from '@hookform/resolvers/zod';
import { getDescriptionLength, MAX_DESCRIPTION_LENGTH } from '@withmeals/contract';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { FormTextField } from '@/components/common/FormTextField';
import { Button, Caption, Column, Notice, Row, Screen } from '@/design-system';
import { descriptionFormSchema } from '@/domain/estimateForm';
import {
  BLANK_NUTRIENT_FIELDS,
  convertToNutrientFields,
  nutrientFieldsSchema,
} from '@/domain/fieldSchemas';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEstimate } from '@/hooks/useEstimate';
import { useIsOffline } from '@/hooks/useIsOffline';
import { commonText } from '@/locales/en/common';
import { estimateText } from '@/locales/en/estimate';
import { useOpenMealForm } from '@/providers/OpenMealFormProvider';

import { EstimateCard } from './EstimateCard';

export function EstimateScreen(): ReactNode {
  const { openMealForm } = useOpenMealForm();
  const isOffline = useIsOffline();
  const { estimateQuery, requestedDescription, requestEstimate } = useEstimate();
  const { data: estimate, isFetching, isError } = estimateQuery;

  const descriptionForm = useForm({
    resolver: zodResolver(descriptionFormSchema),
    defaultValues: { description: '' },
  });
  const description = useWatch({ control: descriptionForm.control, name: 'description' });
  const nutrientForm = useForm({
    resolver: zodResolver(nutrientFieldsSchema),
    values: estimate ? convertToNutrientFields(estimate) : BLANK_NUTRIENT_FIELDS,
  });
  const { close } = useDiscardGuard(description !== '');

  if (!openMealForm) return <Redirect href="/meals/new" />;

  const submitDescription = descriptionForm.handleSubmit((values) => {
    Keyboard.dismiss();
    requestEstimate(values.description);
  });

  const applyNutrients = nutrientForm.handleSubmit((nutrients) => {
    openMealForm.fillNutrients(nutrients, 'ai_confirmed');
    close();
  });

  // The numbers of an earlier description must not be used for a changed one.
  const hasCurrentEstimate = estimate !== undefined && description.trim() === requestedDescription;

  const footer = (
    <>
      {isError && <Notice isError message={estimateText.failed} />}
      {isOffline && <Caption>{estimateText.offline}</Caption>}
      <Row wraps>
        <Button
          variant="text"
          label={estimateText.discard}
          onPress={close}
          style={styles.button}
          testID="estimate-discard"
        />
        {hasCurrentEstimate ? (
          <Button
            label={commonText.useValues}
            onPress={() => void applyNutrients()}
            style={styles.button}
            testID="estimate-use"
          />
        ) : (
          <Button
            icon="estimate"
            label={estimateText.request}
            style={styles.button}
            disabled={isOffline}
            isBusy={isFetching}
            onPress={() => void submitDescription()}
            testID="estimate-request"
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen footer={footer}>
      <Column gap="xs">
        <FormTextField
          autoFocus
          multiline
          control={descriptionForm.control}
          name="description"
          label={estimateText.description}
          placeholder={estimateText.placeholder}
          testID="estimate-description"
        />
        <Caption style={styles.characterCount}>
          {estimateText.formatCharacterCount(
            getDescriptionLength(description),
            MAX_DESCRIPTION_LENGTH,
          )}
        </Caption>
      </Column>
      {hasCurrentEstimate && (
        <FormProvider {...nutrientForm}>
          <EstimateCard estimate={estimate} />
        </FormProvider>
      )}
      <Notice message={estimateText.privacyNote} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  characterCount: { textAlign: 'right' },
});
