import type { ReactNode } from 'react';

import { Text } from '@/design-system';
import type { NewEnzyme } from '@/domain/enzyme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEnzymeWrites } from '@/hooks/useEnzymes';
import { enzymeText } from '@/locales/en/enzymes';
import { useOpenMealForm } from '@/providers/OpenMealFormProvider';

import { EnzymeChooser } from './EnzymeChooser';
import { useEnzymeForm } from './useEnzymeForm';

/** Opens from the enzyme list, or from a meal form that needs another enzyme. */
export function AddEnzymeScreen(): ReactNode {
  const enzymeWrites = useEnzymeWrites();
  const { openMealForm } = useOpenMealForm();
  const customForm = useEnzymeForm();
  const { close } = useDiscardGuard(customForm.formState.isDirty);

  async function saveEnzyme(enzyme: NewEnzyme): Promise<void> {
    const storedEnzyme = await enzymeWrites.add(enzyme, { isActive: false });
    openMealForm?.addDose(storedEnzyme);
    close();
  }

  return (
    <EnzymeChooser customForm={customForm} hasHeader onSave={saveEnzyme}>
      <Text color="secondaryText">{enzymeText.addIntroduction}</Text>
    </EnzymeChooser>
  );
}
