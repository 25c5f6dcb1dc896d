import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FailureNotice } from '@/components/common/FailureNotice';
import { Button, Caption, Card, Heading, spacing, SplitRow } from '@/design-system';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsBackupNoticeDue, useUserDataWrites } from '@/hooks/useUserData';
import { backupText } from '@/locales/en/backup';

export function BackupNotice(): ReactNode {
  const isDue = useIsBackupNoticeDue();
  const dismiss = useAsyncAction(useUserDataWrites().dismissBackupNotice);
  if (!isDue) return null;

  return (
    <Card isHighlighted style={styles.card} testID="backup-notice">
      <Heading variant="strong">{backupText.noticeTitle}</Heading>
      <Caption>{backupText.noticeMessage}</Caption>
      <SplitRow>
        <Button
          variant="text"
          label={backupText.noticeAction}
          onPress={() => router.navigate('/settings')}
        />
        <Button
          variant="text"
          ignoresSecondTap
          label={backupText.dismissNotice}
          onPress={dismiss.run}
        />
      </SplitRow>
      <FailureNotice failure={dismiss.failure} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: spacing.xs } });
