import type { ReactNode } from 'react';

import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/design-system';
import { enzymeText } from '@/locales/en/enzymes';

import type { EnzymeForm } from './useEnzymeForm';

export function EnzymeFields({ control }: Pick<EnzymeForm, 'control'>): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={enzymeText.name}
        autoCapitalize="words"
        autoCorrect={false}
        testID="enzyme-name"
      />
      <FormTextField
        control={control}
        name="lipaseUnitsPerPill"
        label={enzymeText.lipase}
        inputMode="numeric"
        testID="enzyme-lipase"
      />
      <FormTextField
        control={control}
        name="proteaseUnitsPerPill"
        label={enzymeText.protease}
        inputMode="numeric"
        testID="enzyme-protease"
      />
      <Notice message={enzymeText.labelHelp} />
    </>
  );
}
