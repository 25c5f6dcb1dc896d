import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { FailureNotice } from '@/components/common/FailureNotice';
import { QueryResult } from '@/components/common/QueryResult';
import {
  Caption,
  Column,
  Heading,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Section,
  Sheet,
} from '@/design-system';
import { calculateTotalLipase } from '@/domain/dose';
import { formatDoses } from '@/domain/doseFormatting';
import type { Meal, RatedOutcome } from '@/domain/meal';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormatDateTime } from '@/hooks/useFormatDateTime';
import { useMeal } from '@/hooks/useMeals';
import { useMealWrites } from '@/hooks/useMealWrites';
import { useRateMeal } from '@/hooks/useRateMeal';
import { commonText } from '@/locales/en/common';
import { homeText } from '@/locales/en/home';
import { useServices } from '@/providers/ServicesContext';

import { OutcomeButtons } from './OutcomeButtons';

function MealActions({ meal, onClose }: { meal: Meal; onClose: () => void }): ReactNode {
  const { requestConfirmation } = useServices();
  const formatDateTime = useFormatDateTime();
  const mealWrites = useMealWrites();
  const rateMeal = useRateMeal();

  const rate = useAsyncAction(async (outcome: RatedOutcome) => {
    await rateMeal(meal, outcome);
    onClose();
  });

  const deleteMeal = useAsyncAction(async () => {
    const title = commonText.formatDeleteTitle(meal.name);
    if (await requestConfirmation({ title, ...homeText.deleteDialog, isDestructive: true })) {
      await mealWrites.delete(meal.id);
    }
  });

  return (
    <>
      <Row align="flex-start">
        <Column fills gap="xs">
          <Heading variant="heading">{meal.name}</Heading>
          <Caption>
            {formatDateTime(meal.eatenAt)} · {commonText.formatFat(meal.fatG)}
          </Caption>
          <Caption>
            {formatDoses(meal.doses)} = {commonText.formatLipase(calculateTotalLipase(meal.doses))}
          </Caption>
          {meal.notes !== null && (
            <Caption color="text" numberOfLines={3}>
              {meal.notes}
            </Caption>
          )}
        </Column>
        <IconButton icon="close" label={commonText.close} onPress={onClose} />
      </Row>
      <Section title={homeText.ratingQuestion}>
        <OutcomeButtons selectedOutcome={meal.outcome} onSelect={rate.run} />
      </Section>
      <FailureNotice failure={rate.failure ?? deleteMeal.failure} />
      <ListCard>
        <ListRow
          icon="edit"
          title={homeText.edit}
          onPress={() => router.replace(`/meals/${meal.id}/edit`)}
          testID="meal-edit"
        />
        <ListRow
          icon="repeat"
          title={homeText.repeat}
          onPress={() => router.replace(`/meals/${meal.id}/repeat`)}
          testID="meal-repeat"
        />
        <ListRow
          isDestructive
          icon="delete"
          title={commonText.delete}
          accessory={null}
          onPress={deleteMeal.run}
          testID="meal-delete"
        />
      </ListCard>
    </>
  );
}

export function MealActionsScreen(): ReactNode {
  const { mealId } = useLocalSearchParams<{ mealId: string }>();
  const mealQuery = useMeal(mealId);
  const closeScreen = useCloseScreen();

  const isMealDeleted = mealQuery.data === null;
  useEffect(() => {
    if (isMealDeleted) closeScreen();
  }, [isMealDeleted, closeScreen]);

  // The sheet slides to the height that it has when it mounts, so it waits for its content.
  if (mealQuery.isPending || isMealDeleted) return null;

  return (
    <Sheet onDismiss={closeScreen}>
      <QueryResult query={mealQuery}>
        {(meal) => meal && <MealActions meal={meal} onClose={closeScreen} />}
      </QueryResult>
    </Sheet>
  );
}
