import type { Dose } from './dose';

export const MEAL_NAME_MAX_LENGTH = 80;
export const MEAL_NOTES_MAX_LENGTH = 2_000;
export const GRAMS_RANGE = { min: 0, max: 500 } as const;

export const RATED_OUTCOMES = ['worked', 'unsure', 'didnt_work'] as const;
export const OUTCOMES = [...RATED_OUTCOMES, 'unrated'] as const;
export const ESTIMATE_SOURCES = ['manual', 'ai_confirmed'] as const;
export const NUTRIENT_NAMES = ['fatG', 'proteinG', 'carbsG'] as const;

export type NutrientName = (typeof NUTRIENT_NAMES)[number];
export type RatedOutcome = (typeof RATED_OUTCOMES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type EstimateSource = (typeof ESTIMATE_SOURCES)[number];

export interface Nutrients {
  fatG: number;
  proteinG: number;
  carbsG: number | null;
}

/** What the user enters for a meal. Instants are epoch milliseconds throughout the app. */
export interface MealDetails extends Nutrients {
  name: string;
  eatenAt: number;
  /** One to `MAX_DOSES_PER_MEAL` doses. */
  doses: Dose[];
  outcome: Outcome;
  notes: string | null;
  estimateSource: EstimateSource;
}

export interface NewMeal extends MealDetails {
  repeatedFromId: string | null;
}

export interface Meal extends NewMeal {
  id: string;
  createdAt: number;
  updatedAt: number;
}
