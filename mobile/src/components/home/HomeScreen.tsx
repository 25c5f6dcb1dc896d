import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Heading, IconButton, SplitRow } from '@/design-system';
import { homeText } from '@/locales/en/home';

import { HomeFooter } from './HomeFooter';
import { HomeHeader } from './HomeHeader';
import { HomeNotice } from './HomeNotice';
import { MealList } from './MealList';
import { MealSearch } from './MealSearch';
import { TodayCard } from './TodayCard';

export function HomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [isSearching, setIsSearching] = useState(false);

  function openMealForm(): void {
    // A search would hide the new meal.
    setIsSearching(false);
    router.navigate('/meals/new');
  }

  const listHeader = (
    <>
      <Column gap="sm">
        <TodayCard />
        <HomeNotice />
      </Column>
      <SplitRow>
        <Heading variant="strong" color="secondaryText">
          {homeText.previousMeals}
        </Heading>
        <IconButton
          icon="search"
          label={homeText.search}
          onPress={() => setIsSearching(true)}
          testID="home-search"
        />
      </SplitRow>
    </>
  );

  return (
    <Column fills style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {isSearching ? (
        <MealSearch onClose={() => setIsSearching(false)} />
      ) : (
        <>
          <HomeHeader />
          <MealList header={listHeader} />
        </>
      )}
      <HomeFooter showsFrequentMeals={!isSearching} onLogMeal={openMealForm} />
    </Column>
  );
}
