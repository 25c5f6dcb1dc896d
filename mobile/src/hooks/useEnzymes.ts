import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { Orm } from '@/db/database';
import {
  activateEnzyme,
  addEnzyme,
  archiveEnzyme,
  deleteEnzyme,
  isEnzymeUsed,
  listEnzymes,
  unarchiveEnzyme,
  updateEnzyme,
} from '@/db/enzymes';
import type { Enzyme, EnzymeDetails, NewEnzyme, StoredEnzyme } from '@/domain/enzyme';
import { useDatabase } from '@/providers/DatabaseContext';

import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useEnzymes(): UseQueryResult<Enzyme[]> {
  return useDatabaseQuery(queryKeys.enzymes, listEnzymes);
}

export function useActiveEnzyme(): Enzyme | undefined {
  return useEnzymes().data?.find((enzyme) => enzyme.isActive);
}

export function useIsEnzymeUsed(enzymeId: string): UseQueryResult<boolean> {
  return useDatabaseQuery([...queryKeys.meals, 'isEnzymeUsed', enzymeId], (orm) =>
    isEnzymeUsed(orm, enzymeId),
  );
}

interface EnzymeWrites {
  add: (enzyme: NewEnzyme, options: { isActive: boolean }) => Promise<StoredEnzyme>;
  update: (enzymeId: string, details: EnzymeDetails) => Promise<void>;
  activate: (enzymeId: string) => Promise<void>;
  archive: (enzymeId: string) => Promise<void>;
  unarchive: (enzymeId: string) => Promise<void>;
  delete: (enzymeId: string) => Promise<void>;
}

export function useEnzymeWrites(): EnzymeWrites {
  const database = useDatabase();
  const queryClient = useQueryClient();

  async function writeEnzymes<Result>(operation: (orm: Orm) => Promise<Result>): Promise<Result> {
    const result = await database.write(operation);
    await queryClient.invalidateQueries({ queryKey: queryKeys.enzymes });
    return result;
  }

  return {
    add: (enzyme, { isActive }) =>
      writeEnzymes(async (orm) => {
        const storedEnzyme = await addEnzyme(orm, {
          ...enzyme,
          id: randomUUID(),
          archived: false,
          createdAt: Date.now(),
        });
        if (isActive) await activateEnzyme(orm, storedEnzyme.id);
        return storedEnzyme;
      }),
    update: (enzymeId, details) => writeEnzymes((orm) => updateEnzyme(orm, enzymeId, details)),
    activate: (enzymeId) => writeEnzymes((orm) => activateEnzyme(orm, enzymeId)),
    archive: (enzymeId) => writeEnzymes((orm) => archiveEnzyme(orm, enzymeId)),
    unarchive: (enzymeId) => writeEnzymes((orm) => unarchiveEnzyme(orm, enzymeId)),
    delete: (enzymeId) => writeEnzymes((orm) => deleteEnzyme(orm, enzymeId)),
  };
}
