import { z } from 'zod';

import { formatIsoDate } from '@/utils/dateFormatting';
import { roundToTenths } from '@/utils/numberFormatting';

import { MAX_DOSES_PER_MEAL, PILLS_RANGE } from '../dose';
import {
  ENZYME_NAME_MAX_LENGTH,
  LIPASE_UNITS_RANGE,
  PROTEASE_UNITS_RANGE,
  type StoredEnzyme,
} from '../enzyme';
import {
  ESTIMATE_SOURCES,
  GRAMS_RANGE,
  type Meal,
  MEAL_NAME_MAX_LENGTH,
  MEAL_NOTES_MAX_LENGTH,
  OUTCOMES,
} from '../meal';
import type { Settings } from '../settings';

const BACKUP_FORMAT = 'withmeals-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

/** Everything that the user has stored. */
export interface UserData {
  settings: Settings;
  enzymes: StoredEnzyme[];
  meals: Meal[];
}

export interface Backup extends UserData {
  createdAt: number;
}

/** Receives the completed fraction of a long operation, which waits for the returned promise. */
export type ProgressCallback = (fraction: number) => Promise<void>;

function createIntegerSchema({ min, max }: { min: number; max: number }): z.ZodInt {
  return z.int().min(min).max(max);
}

/** An ID is also a segment of a route's path. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** The date pickers reach back to the year 1, and any stored meal must be restorable. */
const instantSchema = createIntegerSchema({
  min: Date.parse('0000-01-01'),
  max: Date.parse('9999-12-31'),
});
const gramsSchema = z
  .number()
  .min(GRAMS_RANGE.min)
  .max(GRAMS_RANGE.max)
  .refine((grams) => grams === roundToTenths(grams));
const enzymeNameSchema = z.string().trim().min(1).max(ENZYME_NAME_MAX_LENGTH);
const lipaseSchema = createIntegerSchema(LIPASE_UNITS_RANGE);
const proteaseSchema = createIntegerSchema(PROTEASE_UNITS_RANGE).nullable();

const enzymeSchema: z.ZodType<StoredEnzyme> = z.object({
  id: idSchema,
  name: enzymeNameSchema,
  lipaseUnitsPerPill: lipaseSchema,
  proteaseUnitsPerPill: proteaseSchema,
  isCustom: z.boolean(),
  archived: z.boolean(),
  createdAt: instantSchema,
});

const doseSchema = z.object({
  enzymeId: idSchema,
  pills: createIntegerSchema(PILLS_RANGE),
  enzymeNameSnapshot: enzymeNameSchema,
  lipaseUnitsPerPillSnapshot: lipaseSchema,
  proteaseUnitsPerPillSnapshot: proteaseSchema,
});

export const backupMealSchema: z.ZodType<Meal> = z.object({
  id: idSchema,
  name: z.string().trim().min(1).max(MEAL_NAME_MAX_LENGTH),
  eatenAt: instantSchema,
  fatG: gramsSchema,
  proteinG: gramsSchema,
  carbsG: gramsSchema.nullable(),
  doses: z.array(doseSchema).min(1).max(MAX_DOSES_PER_MEAL),
  outcome: z.enum(OUTCOMES),
  notes: z
    .string()
    .max(MEAL_NOTES_MAX_LENGTH)
    .nullable()
    .transform((notes) => notes || null),
  estimateSource: z.enum(ESTIMATE_SOURCES),
  repeatedFromId: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** Identifies a backup of any version. */
export const backupSignatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

/** Leaves the meals unchecked, so that the reader can check them in batches and report progress. */
export const backupEnvelopeSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  // The lower bound rejects a file with times in seconds, which would all read as January 1970.
  createdAt: instantSchema.min(Date.parse('2000-01-01')),
  settings: z.object({
    activeEnzymeId: idSchema,
    onboarded: z.boolean(),
    lastBackupAt: instantSchema.nullable(),
    backupNoticeDismissedAt: instantSchema.nullable(),
  }),
  enzymes: z.array(enzymeSchema),
  meals: z.array(z.unknown()),
});

export function serializeBackup({ createdAt, settings, enzymes, meals }: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    // After a restore, this file is the latest backup.
    settings: { ...settings, lastBackupAt: createdAt },
    enzymes,
    meals,
  });
}

export function createBackupFileName(createdAt: number): string {
  return `${BACKUP_FORMAT}-${formatIsoDate(createdAt)}.json`;
}
