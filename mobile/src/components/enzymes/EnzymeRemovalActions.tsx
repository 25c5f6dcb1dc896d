import type { ReactNode } from 'react';

import { FailureNotice } from '@/components/common/FailureNotice';
import { Caption, ListCard, ListRow } from '@/design-system';
import { formatEnzymeLabel } from '@/domain/doseFormatting';
import type { Enzyme } from '@/domain/enzyme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useEnzymeWrites, useIsEnzymeUsed } from '@/hooks/useEnzymes';
import { commonText } from '@/locales/en/common';
import { enzymeText } from '@/locales/en/enzymes';
import { useServices } from '@/providers/ServicesContext';

interface EnzymeRemovalActionsProps {
  enzyme: Enzyme;
  onDeleted: () => void;
}

export function EnzymeRemovalActions({ enzyme, onDeleted }: EnzymeRemovalActionsProps): ReactNode {
  const { requestConfirmation } = useServices();
  const closeScreen = useCloseScreen();
  const enzymeWrites = useEnzymeWrites();
  const { data: isUsed } = useIsEnzymeUsed(enzyme.id);
  const canDelete = isUsed === false;

  const archiveEnzyme = useAsyncAction(async () => {
    await enzymeWrites.archive(enzyme.id);
    closeScreen();
  });

  const deleteEnzyme = useAsyncAction(async () => {
    const title = commonText.formatDeleteTitle(formatEnzymeLabel(enzyme));
    if (!(await requestConfirmation({ title, ...enzymeText.deleteDialog, isDestructive: true }))) {
      return;
    }
    await enzymeWrites.delete(enzyme.id);
    onDeleted();
  });

  if (enzyme.isActive) return <Caption>{enzymeText.activeRestriction}</Caption>;

  return (
    <>
      {(!enzyme.archived || canDelete) && (
        <ListCard>
          {!enzyme.archived && (
            <ListRow
              icon="archive"
              title={enzymeText.archive}
              description={enzymeText.archiveDescription}
              accessory={null}
              onPress={archiveEnzyme.run}
            />
          )}
          {canDelete && (
            <ListRow
              isDestructive
              icon="delete"
              title={commonText.delete}
              accessory={null}
              onPress={deleteEnzyme.run}
            />
          )}
        </ListCard>
      )}
      <FailureNotice failure={archiveEnzyme.failure ?? deleteEnzyme.failure} />
      {isUsed && <Caption>{enzymeText.usedRestriction}</Caption>}
    </>
  );
}
