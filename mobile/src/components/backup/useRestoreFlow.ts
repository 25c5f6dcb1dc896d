import { router } from 'expo-router';
import { useNavigationState, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import type { Backup } from '@/domain/backup/backupFormat';
import type { BackupProblem } from '@/domain/backup/backupProblem';
import { type BackupReadResult, readBackup } from '@/domain/backup/readBackup';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useProgress } from '@/hooks/useProgress';
import { useUserDataWrites } from '@/hooks/useUserData';
import { backupText } from '@/locales/en/backup';
import { useServices } from '@/providers/ServicesContext';
import { useSetToast } from '@/providers/ToastProvider';

interface RestoreFlow {
  backup?: Backup;
  problem?: BackupProblem;
  phase: 'idle' | 'checking' | 'restoring';
  progress: number;
  chooseFile: AsyncAction<[]>;
  restore: AsyncAction<[]>;
}

/** Picks and checks a file, confirms, restores it, and then opens Home. */
export function useRestoreFlow(currentContents: string | null): RestoreFlow {
  const { pickFile, requestConfirmation } = useServices();
  const userDataWrites = useUserDataWrites();
  const setToast = useSetToast();
  const [progress, reportProgress] = useProgress();
  const [phase, setPhase] = useState<RestoreFlow['phase']>('idle');
  const [readResult, setReadResult] = useState<BackupReadResult | null>(null);
  const [isRestored, setIsRestored] = useState(false);

  // Leaving would hide a failure, and a meal logged meanwhile could refer to a replaced enzyme.
  usePreventRemove(phase === 'restoring', () => undefined);

  // On the first run, the Home route exists only once the restored enzymes have been rendered.
  const hasHomeRoute = useNavigationState((state) => state.routeNames.includes('index'));
  useEffect(() => {
    if (isRestored && hasHomeRoute) router.dismissTo('/');
  }, [isRestored, hasHomeRoute]);

  async function runPhase<Result>(
    name: RestoreFlow['phase'],
    operation: () => Promise<Result>,
  ): Promise<Result> {
    setPhase(name);
    await reportProgress(0);
    return operation().finally(() => setPhase('idle'));
  }

  const chooseFile = useAsyncAction(async () => {
    const file = await pickFile();
    if (!file) return;
    setReadResult(null);
    setReadResult(await runPhase('checking', () => readBackup(file, reportProgress)));
  });

  const restore = useAsyncAction(async () => {
    const backup = readResult?.backup;
    if (!backup) return;
    const backupContents = backupText.formatContents(backup.meals.length, backup.enzymes.length);
    const isConfirmed = await requestConfirmation({
      ...backupText.restoreDialog,
      message: backupText.describeRestore(backupContents, currentContents),
      isDestructive: currentContents !== null,
    });
    if (!isConfirmed) return;

    await runPhase('restoring', () => userDataWrites.restore(backup, reportProgress));
    setToast({ message: backupText.formatRestored(backup.meals.length) });
    setIsRestored(true);
  });

  return { ...readResult, phase, progress, chooseFile, restore };
}
