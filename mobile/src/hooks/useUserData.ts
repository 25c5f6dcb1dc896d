import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { isBackupNoticeDue } from '@/db/backupNotice';
import { getSettings, updateSettings } from '@/db/settings';
import { deleteUserData, readUserData, replaceUserData } from '@/db/userData';
import {
  type Backup,
  createBackupFileName,
  type ProgressCallback,
  serializeBackup,
} from '@/domain/backup/backupFormat';
import type { Settings } from '@/domain/settings';
import { useDatabase } from '@/providers/DatabaseContext';
import { useServices } from '@/providers/ServicesContext';
import { useSetToast } from '@/providers/ToastProvider';
import { playDeleteHaptic } from '@/services/haptics';

import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSettings(): UseQueryResult<Settings> {
  return useDatabaseQuery(queryKeys.settings, getSettings);
}

export function useIsBackupNoticeDue(): boolean {
  const { data: isDue = false } = useDatabaseQuery(
    queryKeys.backupNotice,
    (orm) => isBackupNoticeDue(orm, Date.now()),
    {
      refetchOnWindowFocus: 'always',
    },
  );
  return isDue;
}

interface UserDataWrites {
  backUp: (onProgress: ProgressCallback) => Promise<void>;
  dismissBackupNotice: () => Promise<void>;
  restore: (backup: Backup, onProgress: ProgressCallback) => Promise<void>;
  deleteAll: () => Promise<void>;
}

export function useUserDataWrites(): UserDataWrites {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { fileSharing } = useServices();
  const setToast = useSetToast();

  async function writeSettings(changes: Partial<Settings>): Promise<void> {
    await database.write((orm) => updateSettings(orm, changes));
    await queryClient.invalidateQueries({ queryKey: queryKeys.settings });
    await queryClient.invalidateQueries({ queryKey: queryKeys.backupNotice });
  }

  async function discardCachedData(): Promise<void> {
    setToast(null);
    await queryClient.resetQueries({ queryKey: queryKeys.mealLists });
    await queryClient.invalidateQueries();
  }

  return {
    async backUp(onProgress) {
      const createdAt = Date.now();
      const userData = await database.read((orm) => readUserData(orm, onProgress));
      await onProgress(1);
      await fileSharing.shareText(
        createBackupFileName(createdAt),
        serializeBackup({ ...userData, createdAt }),
        'json',
      );
      await writeSettings({ lastBackupAt: createdAt });
    },
    dismissBackupNotice: () => writeSettings({ backupNoticeDismissedAt: Date.now() }),
    async restore(backup, onProgress) {
      await database.write((orm) => replaceUserData(orm, backup, onProgress));
      await discardCachedData();
    },
    async deleteAll() {
      fileSharing.deleteCachedFiles();
      // The tables are already empty if only the final VACUUM fails.
      await deleteUserData(database).finally(discardCachedData);
      playDeleteHaptic();
    },
  };
}
