import type { ReactNode } from 'react';

import { FailureNotice } from '@/components/common/FailureNotice';
import { Button } from '@/design-system';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { commonText } from '@/locales/en/common';

export function EnzymeSaveFooter({ save }: { save: AsyncAction<[]> }): ReactNode {
  return (
    <>
      <FailureNotice failure={save.failure} message={commonText.saveFailed} />
      <Button
        label={commonText.save}
        isBusy={save.isRunning}
        onPress={save.run}
        testID="enzyme-save"
      />
    </>
  );
}
