import type { UserData } from './backupFormat';
import type { BackupProblem } from './backupProblem';

function findDuplicateId(
  userData: UserData,
  collection: 'enzymes' | 'meals',
): BackupProblem | null {
  const seenIds = new Set<string>();
  for (const [index, { id }] of userData[collection].entries()) {
    if (seenIds.has(id)) return { kind: 'duplicate_id', path: [collection, index] };
    seenIds.add(id);
  }
  return null;
}

function findActiveEnzymeProblem({ settings, enzymes }: UserData): BackupProblem | null {
  const path = ['settings', 'activeEnzymeId'];
  const activeEnzyme = enzymes.find(({ id }) => id === settings.activeEnzymeId);
  if (!activeEnzyme) return { kind: 'dangling_reference', path };
  return activeEnzyme.archived ? { kind: 'invalid_value', path } : null;
}

function findDanglingMealReference({ enzymes, meals }: UserData): BackupProblem | null {
  const enzymeIds = new Set(enzymes.map(({ id }) => id));
  const mealIds = new Set(meals.map(({ id }) => id));

  for (const [index, { doses, repeatedFromId }] of meals.entries()) {
    const doseIndex = doses.findIndex(({ enzymeId }) => !enzymeIds.has(enzymeId));
    if (doseIndex >= 0) {
      return { kind: 'dangling_reference', path: ['meals', index, 'doses', doseIndex, 'enzymeId'] };
    }
    if (repeatedFromId !== null && !mealIds.has(repeatedFromId)) {
      return { kind: 'dangling_reference', path: ['meals', index, 'repeatedFromId'] };
    }
  }
  return null;
}

export function findReferenceProblem(userData: UserData): BackupProblem | null {
  return (
    findDuplicateId(userData, 'enzymes') ??
    findDuplicateId(userData, 'meals') ??
    findActiveEnzymeProblem(userData) ??
    findDanglingMealReference(userData)
  );
}
