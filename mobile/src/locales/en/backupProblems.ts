import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backupFormat';
import type { BackupPath, BackupProblem } from '@/domain/backup/backupProblem';
import { formatInteger } from '@/utils/numberFormatting';

const FIELD_NAMES: Partial<Record<PropertyKey, string>> = {
  id: 'ID',
  eatenAt: 'time eaten',
  createdAt: 'time created',
  updatedAt: 'time changed',
  fatG: 'fat',
  proteinG: 'protein',
  carbsG: 'carbs',
  estimateSource: 'source of the grams',
  repeatedFromId: 'repeated meal',
  enzymeId: 'enzyme',
  enzymeNameSnapshot: 'enzyme name',
  lipaseUnitsPerPill: 'lipase per pill',
  lipaseUnitsPerPillSnapshot: 'lipase per pill',
  proteaseUnitsPerPill: 'protease per pill',
  proteaseUnitsPerPillSnapshot: 'protease per pill',
  activeEnzymeId: 'active enzyme',
};

const ITEM_NAMES: Partial<Record<PropertyKey, string>> = {
  meals: 'meal',
  enzymes: 'enzyme',
  doses: 'dose',
};

const CAUSES: Record<BackupProblem['kind'], string> = {
  too_large: `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large to restore`,
  empty: 'This file is empty',
  damaged: 'This file is incomplete or damaged. It may have been cut off while it was copied',
  not_a_backup: "This file isn't a WithMeals backup",
  newer_version: 'This backup is from a newer version of WithMeals. Update the app to restore it',
  missing_value: 'This backup is missing a value',
  invalid_value: "This backup has a value that isn't valid",
  out_of_range: 'This backup has a value that is out of range',
  duplicate_id: 'This backup has two entries with the same ID',
  dangling_reference: "This backup refers to an entry that it doesn't contain",
};

/** Describes `['meals', 3, 'fatG']` as "meal 4, fat". */
function describePath(path: BackupPath): string {
  const parts = path.flatMap((key, keyIndex) => {
    if (typeof key === 'number') return [];
    const itemIndex = path[keyIndex + 1];
    return typeof itemIndex === 'number'
      ? `${ITEM_NAMES[key]} ${formatInteger(itemIndex + 1)}`
      : (FIELD_NAMES[key] ?? String(key));
  });
  return parts.join(', ');
}

export function describeBackupProblem(problem: BackupProblem): string {
  const location = 'path' in problem ? ` (${describePath(problem.path)})` : '';
  return `${CAUSES[problem.kind]}${location}. Nothing was changed.`;
}
