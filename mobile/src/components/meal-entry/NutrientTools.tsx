import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Caption, SplitRow } from '@/design-system';
import { useIsOffline } from '@/hooks/useIsOffline';
import { estimateText } from '@/locales/en/estimate';
import { labelText } from '@/locales/en/label';

/** The two ways to work out the grams without typing them. */
export function NutrientTools(): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      <SplitRow>
        <Button
          variant="text"
          icon="estimate"
          label={estimateText.open}
          disabled={isOffline}
          onPress={() => router.navigate('/meals/estimate')}
          testID="meal-estimate"
        />
        <Button
          variant="text"
          icon="calculator"
          label={labelText.title}
          onPress={() => router.navigate('/meals/label')}
          testID="meal-label"
        />
      </SplitRow>
      {isOffline && <Caption>{estimateText.offline}</Caption>}
    </>
  );
}
