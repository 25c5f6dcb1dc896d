import type { ReactNode } from 'react';

import { FailureNotice } from '@/components/common/FailureNotice';
import { QueryResult } from '@/components/common/QueryResult';
import { Button, EmptyState, Notice, ProgressBar, Screen } from '@/design-system';
import { useEnzymes } from '@/hooks/useEnzymes';
import { useMealCount } from '@/hooks/useMealsInRange';
import { backupText } from '@/locales/en/backup';
import { describeBackupProblem } from '@/locales/en/backupProblems';

import { RestorePreview } from './RestorePreview';
import { useRestoreFlow } from './useRestoreFlow';

function RestoreSteps({ currentContents }: { currentContents: string | null }): ReactNode {
  const { backup, problem, phase, progress, chooseFile, restore } = useRestoreFlow(currentContents);

  const actions = (
    <>
      {problem && <Notice isError message={describeBackupProblem(problem)} />}
      <FailureNotice failure={chooseFile.failure} message={backupText.readFailed} />
      {backup ? (
        <>
          <FailureNotice failure={restore.failure} message={backupText.restoreFailed} />
          <Button label={backupText.restore} onPress={restore.run} testID="restore-confirm" />
          <Button variant="text" label={backupText.chooseAnotherFile} onPress={chooseFile.run} />
        </>
      ) : (
        <Button label={backupText.chooseFile} onPress={chooseFile.run} testID="restore-choose" />
      )}
    </>
  );

  return (
    <Screen
      footer={
        phase === 'idle' ? actions : <ProgressBar label={backupText[phase]} progress={progress} />
      }
    >
      {backup ? (
        <RestorePreview backup={backup} currentContents={currentContents} />
      ) : (
        <EmptyState icon="restore" message={backupText.restoreIntroduction} />
      )}
    </Screen>
  );
}

export function RestoreScreen(): ReactNode {
  const { data: enzymes = [] } = useEnzymes();
  return (
    <QueryResult query={useMealCount('all')}>
      {(mealCount) => (
        <RestoreSteps
          currentContents={
            enzymes.length === 0 ? null : backupText.formatContents(mealCount, enzymes.length)
          }
        />
      )}
    </QueryResult>
  );
}
