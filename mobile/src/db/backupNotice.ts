import { millisecondsInDay } from 'date-fns/constants';
import { and, gt, lt } from 'drizzle-orm';

import { BACKUP_NOTICE_DAYS } from '@/domain/settings';

import type { Orm } from './database';
import { meals } from './schema';
import { getSettings } from './settings';

/** Whether an old meal is in no backup, and the notice was not dismissed recently. */
export async function isBackupNoticeDue(orm: Orm, now: number): Promise<boolean> {
  const cutoff = now - BACKUP_NOTICE_DAYS * millisecondsInDay;
  const { lastBackupAt, backupNoticeDismissedAt } = await getSettings(orm);
  if (backupNoticeDismissedAt !== null && backupNoticeDismissedAt > cutoff) return false;

  const isNotBackedUp = lastBackupAt === null ? undefined : gt(meals.createdAt, lastBackupAt);
  const rows = await orm
    .select({ createdAt: meals.createdAt })
    .from(meals)
    .where(and(isNotBackedUp, lt(meals.eatenAt, cutoff)))
    // Selects the index meals_created_at, which skips every meal that is backed up.
    .orderBy(meals.createdAt)
    .limit(1);
  return rows.length > 0;
}
