import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/root/AppProviders';
import { DatabaseErrorScreen } from '@/components/root/ErrorScreens';
import { ThemedStack } from '@/components/root/ThemedStack';
import { useEnzymes } from '@/hooks/useEnzymes';
import { useTimeZoneReload } from '@/hooks/useTimeZoneReload';
import { aboutText } from '@/locales/en/about';
import { backupText } from '@/locales/en/backup';
import { commonText } from '@/locales/en/common';
import { educationText } from '@/locales/en/education';
import { enzymeText } from '@/locales/en/enzymes';
import { estimateText } from '@/locales/en/estimate';
import { exportText } from '@/locales/en/export';
import { labelText } from '@/locales/en/label';
import { mealEntryText } from '@/locales/en/mealEntry';
import { reviewText } from '@/locales/en/review';
import { rootText } from '@/locales/en/root';
import { settingsText } from '@/locales/en/settings';

export { CrashScreen as ErrorBoundary } from '@/components/root/ErrorScreens';

/** Puts Home below a screen that a deep link opens, so that Back has a destination. */
export const unstable_settings = { anchor: 'index' };

function RootStack(): ReactNode {
  useTimeZoneReload();
  const { data: enzymes, isError, refetch } = useEnzymes();
  if (isError) return <DatabaseErrorScreen retry={refetch} />;
  if (!enzymes) return null;
  const hasActiveEnzyme = enzymes.some((enzyme) => enzyme.isActive);

  return (
    <ThemedStack>
      <Stack.Protected guard={hasActiveEnzyme}>
        <Stack.Screen name="index" options={{ title: commonText.appName, headerShown: false }} />
        <Stack.Screen name="meals/new" options={{ title: mealEntryText.titles.new }} />
        <Stack.Screen name="meals/[mealId]/edit" options={{ title: mealEntryText.titles.edit }} />
        <Stack.Screen
          name="meals/[mealId]/repeat"
          options={{ title: mealEntryText.titles.repeat }}
        />
        <Stack.Screen
          name="meals/[mealId]/actions"
          options={{ presentation: 'transparentModal', animation: 'fade', headerShown: false }}
        />
        <Stack.Screen name="meals/estimate" options={{ title: estimateText.title }} />
        <Stack.Screen name="meals/label" options={{ title: labelText.title }} />
        <Stack.Screen name="review" options={{ title: reviewText.title }} />
        <Stack.Screen name="export" options={{ title: exportText.title }} />
        <Stack.Screen name="education/index" options={{ title: educationText.title }} />
        <Stack.Screen name="education/[articleId]" options={{ title: educationText.title }} />
        <Stack.Screen name="settings" options={{ title: settingsText.title }} />
        <Stack.Screen name="enzymes/index" options={{ title: enzymeText.listTitle }} />
        <Stack.Screen name="enzymes/new" options={{ title: enzymeText.addTitle }} />
        <Stack.Screen name="enzymes/[enzymeId]" options={{ title: enzymeText.editTitle }} />
        <Stack.Screen name="about" options={{ title: aboutText.title }} />
      </Stack.Protected>
      <Stack.Protected guard={!hasActiveEnzyme}>
        <Stack.Screen name="setup" options={{ title: commonText.appName, headerShown: false }} />
      </Stack.Protected>
      <Stack.Screen name="restore" options={{ title: backupText.restoreTitle }} />
      <Stack.Screen name="+not-found" options={{ title: rootText.notFoundTitle }} />
    </ThemedStack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
