import { commonText } from '@/locales/en/common';
import { formatInteger } from '@/utils/numberFormatting';

import type { Dose, EnzymeSnapshot } from './dose';
import type { EnzymeDetails } from './enzyme';

type NamedStrength = Pick<EnzymeDetails, 'name' | 'lipaseUnitsPerPill'>;

export function hasStrengthInName({ name, lipaseUnitsPerPill }: NamedStrength): boolean {
  const numberTexts = name.match(/\d+(?:[., ]\d{3})*/g) ?? [];
  return numberTexts.some((text) => Number(text.replace(/\D/g, '')) === lipaseUnitsPerPill);
}

/** Names an enzyme with its strength, unless the name already states it: "Creon (24,000)". */
export function formatEnzymeLabel(enzyme: NamedStrength): string {
  if (hasStrengthInName(enzyme)) return enzyme.name;
  return `${enzyme.name} (${formatInteger(enzyme.lipaseUnitsPerPill)})`;
}

export function formatSnapshotLabel(snapshot: EnzymeSnapshot): string {
  return formatEnzymeLabel({
    name: snapshot.enzymeNameSnapshot,
    lipaseUnitsPerPill: snapshot.lipaseUnitsPerPillSnapshot,
  });
}

/** Formats doses with their products: "2 × Creon 36,000 + 1 × Creon 12,000". */
export function formatDoses(doses: readonly Dose[], separator = ' + '): string {
  return doses.map((dose) => `${dose.pills} × ${formatSnapshotLabel(dose)}`).join(separator);
}

/** Formats doses by strength alone: "2 × 36,000 + 1 × 12,000". */
export function formatDoseStrengths(doses: readonly Dose[]): string {
  return doses
    .map((dose) => `${dose.pills} × ${formatInteger(dose.lipaseUnitsPerPillSnapshot)}`)
    .join(' + ');
}

/** Formats a total or a ratio, or a dash where it is undefined. */
export function formatUnits(units: number | null): string {
  return units === null ? commonText.noValue : formatInteger(units);
}
