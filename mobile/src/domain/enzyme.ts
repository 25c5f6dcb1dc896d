export const ENZYME_NAME_MAX_LENGTH = 80;
export const LIPASE_UNITS_RANGE = { min: 1_000, max: 100_000 } as const;
export const PROTEASE_UNITS_RANGE = { min: 1, max: 1_000_000 } as const;

/** What a product's label states. */
export interface EnzymeDetails {
  name: string;
  lipaseUnitsPerPill: number;
  proteaseUnitsPerPill: number | null;
}

export interface NewEnzyme extends EnzymeDetails {
  isCustom: boolean;
}

export interface StoredEnzyme extends NewEnzyme {
  id: string;
  archived: boolean;
  createdAt: number;
}

export interface Enzyme extends StoredEnzyme {
  /** Derived from `Settings.activeEnzymeId`. */
  isActive: boolean;
}
