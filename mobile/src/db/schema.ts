import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  type CheckBuilder,
  customType,
  index,
  integer,
  primaryKey,
  type SQLiteColumn,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { type Dose, MAX_DOSES_PER_MEAL, PILLS_RANGE } from '@/domain/dose';
import { ENZYME_NAME_MAX_LENGTH, LIPASE_UNITS_RANGE, PROTEASE_UNITS_RANGE } from '@/domain/enzyme';
import {
  ESTIMATE_SOURCES,
  GRAMS_RANGE,
  MEAL_NAME_MAX_LENGTH,
  MEAL_NOTES_MAX_LENGTH,
  OUTCOMES,
} from '@/domain/meal';
import { convertToTenths } from '@/utils/numberFormatting';

import { checkEnum, checkLength, checkRange } from './checks';

export const SETTINGS_ROW_ID = 1;

const GRAM_TENTHS_RANGE = {
  min: convertToTenths(GRAMS_RANGE.min),
  max: convertToTenths(GRAMS_RANGE.max),
};

/** Grams in TypeScript and integer tenths of a gram in SQLite, so that SQL compares exactly. */
const gramTenths = customType<{ data: number; driverData: number }>({
  dataType: () => 'integer',
  toDriver: convertToTenths,
  fromDriver: (tenths) => tenths / 10,
});

export const enzymes = sqliteTable(
  'enzymes',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    lipaseUnitsPerPill: integer('lipase_units_per_pill').notNull(),
    proteaseUnitsPerPill: integer('protease_units_per_pill'),
    isCustom: integer('is_custom', { mode: 'boolean' }).notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [
    checkLength(table.name, ENZYME_NAME_MAX_LENGTH),
    checkRange(table.lipaseUnitsPerPill, LIPASE_UNITS_RANGE),
    checkRange(table.proteaseUnitsPerPill, PROTEASE_UNITS_RANGE),
  ],
);

const doseColumns = {
  enzymeId: text('enzyme_id')
    .notNull()
    .references(() => enzymes.id),
  pills: integer('pills').notNull(),
  enzymeNameSnapshot: text('enzyme_name_snapshot').notNull(),
  lipaseUnitsPerPillSnapshot: integer('lipase_units_per_pill_snapshot').notNull(),
  proteaseUnitsPerPillSnapshot: integer('protease_units_per_pill_snapshot'),
};

function checkDose(table: Record<keyof Dose, SQLiteColumn>): CheckBuilder[] {
  return [
    checkRange(table.pills, PILLS_RANGE),
    checkLength(table.enzymeNameSnapshot, ENZYME_NAME_MAX_LENGTH),
    checkRange(table.lipaseUnitsPerPillSnapshot, LIPASE_UNITS_RANGE),
    checkRange(table.proteaseUnitsPerPillSnapshot, PROTEASE_UNITS_RANGE),
  ];
}

/** A row holds the meal's first dose. `additionalDoses` holds the others. */
export const meals = sqliteTable(
  'meals',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    eatenAt: integer('eaten_at').notNull(),
    fatG: gramTenths('fat_tenths').notNull(),
    proteinG: gramTenths('protein_tenths').notNull(),
    carbsG: gramTenths('carbs_tenths'),
    ...doseColumns,
    outcome: text('outcome', { enum: OUTCOMES }).notNull(),
    notes: text('notes'),
    estimateSource: text('estimate_source', { enum: ESTIMATE_SOURCES }).notNull(),
    repeatedFromId: text('repeated_from_id').references((): AnySQLiteColumn => meals.id, {
      onDelete: 'set null',
    }),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    // SQLite folds ASCII case only, so `createSearchKey` of each text is stored beside it.
    nameKey: text('name_key').notNull(),
    notesKey: text('notes_key'),
  },
  (table) => {
    const listOrder = [table.eatenAt, table.createdAt, table.id] as const;
    return [
      checkLength(table.name, MEAL_NAME_MAX_LENGTH),
      checkLength(table.notes, MEAL_NOTES_MAX_LENGTH),
      checkRange(table.fatG, GRAM_TENTHS_RANGE),
      checkRange(table.proteinG, GRAM_TENTHS_RANGE),
      checkRange(table.carbsG, GRAM_TENTHS_RANGE),
      checkEnum(table.outcome, OUTCOMES),
      checkEnum(table.estimateSource, ESTIMATE_SOURCES),
      ...checkDose(table),
      // The trailing keys let a search filter on the index without reading table rows.
      index('meals_list_order').on(...listOrder, table.nameKey, table.notesKey),
      index('meals_fat').on(table.fatG, ...listOrder),
      index('meals_worked_fat')
        .on(table.fatG, ...listOrder)
        .where(sql`outcome = 'worked'`),
      index('meals_created_at').on(table.createdAt, table.eatenAt),
      index('meals_enzyme_id').on(table.enzymeId),
      index('meals_repeated_from_id').on(table.repeatedFromId),
    ];
  },
);

export const additionalDoses = sqliteTable(
  'additional_doses',
  {
    mealId: text('meal_id')
      .notNull()
      .references(() => meals.id, { onDelete: 'cascade' }),
    /** The index in `Meal.doses`. */
    doseIndex: integer('dose_index').notNull(),
    ...doseColumns,
  },
  (table) => [
    primaryKey({ columns: [table.mealId, table.doseIndex] }),
    checkRange(table.doseIndex, { min: 1, max: MAX_DOSES_PER_MEAL - 1 }),
    ...checkDose(table),
    index('additional_doses_enzyme_id').on(table.enzymeId),
  ],
);

/** Has no row before the first write, and one row after it. */
export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    activeEnzymeId: text('active_enzyme_id').references(() => enzymes.id),
    onboarded: integer('onboarded', { mode: 'boolean' }).notNull(),
    lastBackupAt: integer('last_backup_at'),
    backupNoticeDismissedAt: integer('backup_notice_dismissed_at'),
  },
  (table) => [checkRange(table.id, { min: SETTINGS_ROW_ID, max: SETTINGS_ROW_ID })],
);

/** The cache of health library topics. */
export const topics = sqliteTable('topics', {
  listIndex: integer('list_index').primaryKey(),
  title: text('title').notNull(),
  url: text('url').notNull(),
  summary: text('summary').notNull(),
  fetchedAt: integer('fetched_at').notNull(),
});
