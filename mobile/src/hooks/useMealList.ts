import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { listMealPage } from '@/db/mealReads';
import type { Meal } from '@/domain/meal';
import { applyMealChange, type MealChange, type MealPage, mergeMealPages } from '@/domain/mealList';
import { useDatabase } from '@/providers/DatabaseContext';
import { splitSearchTerms } from '@/utils/searchKey';

import { queryKeys } from './queryKeys';

function selectLoadedMeals({ pages }: InfiniteData<MealPage>): Meal[] {
  return mergeMealPages(pages).meals;
}

/** Pages through the meals that match `searchText`, or through all meals when it is blank. */
export function useMealList(searchText: string): UseInfiniteQueryResult<Meal[]> {
  const database = useDatabase();
  const searchTerms = splitSearchTerms(searchText);
  return useInfiniteQuery({
    queryKey: [...queryKeys.mealLists, ...searchTerms],
    queryFn: ({ pageParam }) => database.read((orm) => listMealPage(orm, pageParam, searchTerms)),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.hasMore ? pages.reduce((offset, page) => offset + page.meals.length, 0) : null,
    select: selectLoadedMeals,
    placeholderData: keepPreviousData,
    // Unchanged meals keep their identity already, and a deep comparison grows with the scroll.
    structuralSharing: false,
  });
}

/** Applies a committed write to each cached list, in place of refetching all of its pages. */
export async function updateMealLists(queryClient: QueryClient, change: MealChange): Promise<void> {
  const filters = { queryKey: queryKeys.mealLists };
  // The offset of a page in flight was computed before the write.
  await queryClient.cancelQueries(filters);

  for (const [queryKey, data] of queryClient.getQueriesData<InfiniteData<MealPage>>(filters)) {
    if (!data) {
      await queryClient.invalidateQueries({ queryKey, exact: true });
      continue;
    }
    const searchTerms = queryKey.slice(queryKeys.mealLists.length) as string[];
    const page = applyMealChange(mergeMealPages(data.pages), change, searchTerms);
    queryClient.setQueryData(queryKey, { pages: [page], pageParams: [0] });
  }
}
