import type { z } from 'zod';

import type { Meal } from '../meal';
import {
  type Backup,
  BACKUP_VERSION,
  backupEnvelopeSchema,
  backupMealSchema,
  backupSignatureSchema,
  MAX_BACKUP_MEGABYTES,
  type ProgressCallback,
} from './backupFormat';
import type { BackupPath, BackupProblem } from './backupProblem';
import { findReferenceProblem } from './backupReferences';

const MEALS_PER_PROGRESS_REPORT = 1_000;
const PARSE_OPTIONS = { reportInput: true };

export interface BackupFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

export type BackupReadResult =
  { backup: Backup; problem?: never } | { backup?: never; problem: BackupProblem };

function convertToProblem({ issues: [issue] }: z.ZodError, parentPath: BackupPath): BackupProblem {
  const path = [...parentPath, ...(issue?.path ?? [])];
  if (issue?.input === undefined) return { kind: 'missing_value', path };
  const isOutOfRange = issue.code === 'too_big' || issue.code === 'too_small';
  return { kind: isOutOfRange ? 'out_of_range' : 'invalid_value', path };
}

async function validateBackup(
  document: unknown,
  onProgress?: ProgressCallback,
): Promise<BackupReadResult> {
  const signature = backupSignatureSchema.safeParse(document);
  if (!signature.success) return { problem: { kind: 'not_a_backup' } };
  if (Number(signature.data.version) > BACKUP_VERSION) {
    return { problem: { kind: 'newer_version' } };
  }

  const envelope = backupEnvelopeSchema.safeParse(document, PARSE_OPTIONS);
  if (!envelope.success) return { problem: convertToProblem(envelope.error, []) };
  const { createdAt, settings, enzymes, meals: uncheckedMeals } = envelope.data;

  const meals: Meal[] = [];
  for (const [index, uncheckedMeal] of uncheckedMeals.entries()) {
    if (index % MEALS_PER_PROGRESS_REPORT === 0) await onProgress?.(index / uncheckedMeals.length);
    const meal = backupMealSchema.safeParse(uncheckedMeal, PARSE_OPTIONS);
    if (!meal.success) return { problem: convertToProblem(meal.error, ['meals', index]) };
    meals.push(meal.data);
  }

  const backup = { createdAt, settings, enzymes, meals };
  const problem = findReferenceProblem(backup);
  return problem ? { problem } : { backup };
}

/** Validates the whole file, and returns its contents or the first problem. */
export async function readBackup(
  file: BackupFile,
  onProgress?: ProgressCallback,
): Promise<BackupReadResult> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * 1_000_000) return { problem: { kind: 'too_large' } };

  // trim() also removes a byte-order mark.
  const text = (await file.readText()).trim();
  if (text === '') return { problem: { kind: 'empty' } };

  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch {
    return { problem: { kind: text.startsWith('{') ? 'damaged' : 'not_a_backup' } };
  }
  return validateBackup(document, onProgress);
}
