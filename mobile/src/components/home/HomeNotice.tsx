import type { ReactNode } from 'react';

import { BackupNotice } from '@/components/backup/BackupNotice';
import { useMealToRate } from '@/hooks/useMeals';

import { RatingCard } from './RatingCard';

/** Home shows at most one notice, and a meal to rate has priority. */
export function HomeNotice(): ReactNode {
  const { data: mealToRate, isPending } = useMealToRate();
  if (isPending) return null;
  return mealToRate ? <RatingCard meal={mealToRate} /> : <BackupNotice />;
}
