import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { FailureNotice } from '@/components/common/FailureNotice';
import { FormTextField } from '@/components/common/FormTextField';
import { QueryResult } from '@/components/common/QueryResult';
import {
  Button,
  Caption,
  Card,
  Chip,
  ChipGroup,
  Notice,
  Screen,
  Section,
  SegmentedControl,
  Text,
} from '@/design-system';
import { DATE_RANGES } from '@/domain/dateRange';
import {
  type PatientDetails,
  reportFormSchema,
  type ReportFormValues,
} from '@/domain/report/reportForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateRangeParam } from '@/hooks/useDateRangeParam';
import { useMealCount } from '@/hooks/useMealsInRange';
import { useShareReport } from '@/hooks/useShareReport';
import { commonText } from '@/locales/en/common';
import { exportText } from '@/locales/en/export';
import { dateRangeText, reviewText } from '@/locales/en/review';

export function ExportScreen(): ReactNode {
  const [range, setRange] = useDateRangeParam();
  const mealCountQuery = useMealCount(range);
  const shareReport = useShareReport();
  const { control, handleSubmit } = useForm<ReportFormValues, unknown, PatientDetails>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: {
      patientName: '',
      weight: '',
      weightUnit: getLocales()[0].regionCode === 'US' ? 'lb' : 'kg',
    },
  });
  const {
    field: { value: weightUnit, onChange: setWeightUnit },
  } = useController({ control, name: 'weightUnit' });

  // One action serves both buttons: on Android, a second share during a pending one throws.
  const share = useAsyncAction((format: 'html' | 'pdf') =>
    handleSubmit((patient) => shareReport(range, patient, format))(),
  );
  const isRangeEmpty = mealCountQuery.data === 0;

  const footer = (
    <>
      <FailureNotice failure={share.failure} message={exportText.failed} />
      <Button
        label={exportText.create}
        isBusy={share.isRunning}
        disabled={isRangeEmpty}
        onPress={() => share.run('html')}
        testID="export-create"
      />
      <Button
        variant="text"
        label={exportText.sharePdf}
        disabled={isRangeEmpty || share.isRunning}
        onPress={() => share.run('pdf')}
        testID="export-pdf"
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Text color="secondaryText">{exportText.introduction}</Text>
      <Section title={reviewText.dateRange}>
        <ChipGroup label={reviewText.dateRange}>
          {DATE_RANGES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={dateRangeText[option]}
              isSelected={option === range}
              onPress={() => setRange(option)}
            />
          ))}
        </ChipGroup>
        <QueryResult query={mealCountQuery}>
          {(mealCount) => <Caption>{exportText.formatMealCount(mealCount)}</Caption>}
        </QueryResult>
      </Section>
      <Section title={exportText.patientSection}>
        <Card>
          <FormTextField
            control={control}
            name="patientName"
            label={exportText.patientName}
            autoCapitalize="words"
            autoComplete="name"
            testID="export-name"
          />
          <FormTextField
            control={control}
            name="weight"
            label={exportText.weight}
            unit={weightUnit}
            inputMode="decimal"
            testID="export-weight"
          />
          <SegmentedControl
            label={exportText.weightUnit}
            options={exportText.weightUnits}
            value={weightUnit}
            onChange={setWeightUnit}
          />
          <Caption>{exportText.weightHelp}</Caption>
        </Card>
      </Section>
      <Notice icon="lock" message={exportText.privacyNote} />
      <Caption>{commonText.disclaimer}</Caption>
    </Screen>
  );
}
