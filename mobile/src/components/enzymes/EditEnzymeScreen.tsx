import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { Screen, Text } from '@/design-system';
import type { Enzyme } from '@/domain/enzyme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEnzymes, useEnzymeWrites } from '@/hooks/useEnzymes';
import { enzymeText } from '@/locales/en/enzymes';

import { EnzymeFields } from './EnzymeFields';
import { EnzymeRemovalActions } from './EnzymeRemovalActions';
import { EnzymeSaveFooter } from './EnzymeSaveFooter';
import { useEnzymeForm } from './useEnzymeForm';

function EditEnzymeForm({ enzyme }: { enzyme: Enzyme }): ReactNode {
  const enzymeWrites = useEnzymeWrites();
  const { control, formState, handleSubmit } = useEnzymeForm(enzyme);
  const { close } = useDiscardGuard(formState.isDirty);

  const save = useAsyncAction(
    handleSubmit(async (details) => {
      await enzymeWrites.update(enzyme.id, details);
      close();
    }),
  );

  return (
    <Screen footer={<EnzymeSaveFooter save={save} />}>
      <Text color="secondaryText">{enzymeText.editNote}</Text>
      <EnzymeFields control={control} />
      <EnzymeRemovalActions enzyme={enzyme} onDeleted={close} />
    </Screen>
  );
}

export function EditEnzymeScreen(): ReactNode {
  const { enzymeId } = useLocalSearchParams<{ enzymeId: string }>();
  const { data: enzymes } = useEnzymes();
  // Held in state, so that the form stays on screen while it closes after a deletion.
  const [enzyme] = useState(() => enzymes?.find(({ id }) => id === enzymeId));

  return enzyme ? (
    <EditEnzymeForm enzyme={enzyme} />
  ) : (
    <NotFoundScreen message={enzymeText.notFound} />
  );
}
