import { eq } from 'drizzle-orm';

import type { Enzyme, EnzymeDetails, StoredEnzyme } from '@/domain/enzyme';

import type { Orm } from './database';
import { additionalDoses, enzymes, meals } from './schema';
import { getSettings, updateSettings } from './settings';

/** Lists every enzyme, archived ones included, oldest first. */
export async function listStoredEnzymes(orm: Orm): Promise<StoredEnzyme[]> {
  return await orm.select().from(enzymes).orderBy(enzymes.createdAt, enzymes.id);
}

export async function listEnzymes(orm: Orm): Promise<Enzyme[]> {
  const { activeEnzymeId } = await getSettings(orm);
  const rows = await listStoredEnzymes(orm);
  return rows.map((row) => ({ ...row, isActive: row.id === activeEnzymeId }));
}

export async function isEnzymeUsed(orm: Orm, enzymeId: string): Promise<boolean> {
  const additionalUses = orm
    .select({ enzymeId: additionalDoses.enzymeId })
    .from(additionalDoses)
    .where(eq(additionalDoses.enzymeId, enzymeId));
  const uses = await orm
    .select({ enzymeId: meals.enzymeId })
    .from(meals)
    .where(eq(meals.enzymeId, enzymeId))
    .unionAll(additionalUses)
    .limit(1);
  return uses.length > 0;
}

/** Inserts `enzyme`. If one with the same details exists, unarchives and returns that one. */
export async function addEnzyme(orm: Orm, enzyme: StoredEnzyme): Promise<StoredEnzyme> {
  const sameNameEnzymes = await orm.select().from(enzymes).where(eq(enzymes.name, enzyme.name));
  const duplicate = sameNameEnzymes.find(
    (other) =>
      other.lipaseUnitsPerPill === enzyme.lipaseUnitsPerPill &&
      other.proteaseUnitsPerPill === enzyme.proteaseUnitsPerPill,
  );
  if (duplicate) {
    await unarchiveEnzyme(orm, duplicate.id);
    return { ...duplicate, archived: false };
  }
  await orm.insert(enzymes).values(enzyme);
  return enzyme;
}

export async function updateEnzyme(
  orm: Orm,
  enzymeId: string,
  details: EnzymeDetails,
): Promise<void> {
  await orm.update(enzymes).set(details).where(eq(enzymes.id, enzymeId));
}

export async function activateEnzyme(orm: Orm, enzymeId: string): Promise<void> {
  await unarchiveEnzyme(orm, enzymeId);
  await updateSettings(orm, { activeEnzymeId: enzymeId, onboarded: true });
}

export async function archiveEnzyme(orm: Orm, enzymeId: string): Promise<void> {
  await assertInactive(orm, enzymeId);
  await orm.update(enzymes).set({ archived: true }).where(eq(enzymes.id, enzymeId));
}

export async function unarchiveEnzyme(orm: Orm, enzymeId: string): Promise<void> {
  await orm.update(enzymes).set({ archived: false }).where(eq(enzymes.id, enzymeId));
}

/** Foreign keys reject this for the active enzyme and for one that a meal uses. */
export async function deleteEnzyme(orm: Orm, enzymeId: string): Promise<void> {
  await orm.delete(enzymes).where(eq(enzymes.id, enzymeId));
}

async function assertInactive(orm: Orm, enzymeId: string): Promise<void> {
  const { activeEnzymeId } = await getSettings(orm);
  if (enzymeId === activeEnzymeId) throw new Error(`Enzyme is active: id=${enzymeId}`);
}
