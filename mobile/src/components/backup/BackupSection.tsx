import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FailureNotice } from '@/components/common/FailureNotice';
import { Caption, ListCard, ListRow, ProgressBar, Section } from '@/design-system';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatDateTime } from '@/hooks/useFormatDateTime';
import { useProgress } from '@/hooks/useProgress';
import { useSettings, useUserDataWrites } from '@/hooks/useUserData';
import { backupText } from '@/locales/en/backup';
import { settingsText } from '@/locales/en/settings';

export function BackupSection(): ReactNode {
  const formatDateTime = useFormatDateTime();
  const { data: settings } = useSettings();
  const userDataWrites = useUserDataWrites();
  const [progress, reportProgress] = useProgress();
  const backUp = useAsyncAction(() => userDataWrites.backUp(reportProgress));

  function describeLastBackup(lastBackupAt: number | null): string {
    return lastBackupAt === null
      ? backupText.noBackup
      : backupText.formatLastBackup(formatDateTime(lastBackupAt));
  }

  return (
    <Section title={settingsText.data}>
      <ListCard>
        <ListRow
          icon="backup"
          title={backupText.backUp}
          description={settings && describeLastBackup(settings.lastBackupAt)}
          accessory={null}
          disabled={backUp.isRunning}
          onPress={backUp.run}
          testID="settings-backup"
        />
        <ListRow
          icon="restore"
          title={backupText.restoreTitle}
          disabled={backUp.isRunning}
          onPress={() => router.navigate('/restore')}
          testID="settings-restore"
        />
      </ListCard>
      {backUp.isRunning && <ProgressBar label={backupText.backingUp} progress={progress} />}
      <FailureNotice failure={backUp.failure} message={backupText.backupFailed} />
      <Caption>{backupText.explanation}</Caption>
    </Section>
  );
}
