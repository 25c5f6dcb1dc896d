import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';

import type { StoredEnzyme } from '@/domain/enzyme';
import type { EstimateSource, NutrientName } from '@/domain/meal';

import { createRequiredContext } from './createRequiredContext';

/** How a screen that the meal form opened returns its result to that form. */
export interface OpenMealForm {
  /** Sets the given nutrients and leaves the others unchanged. */
  fillNutrients: (
    grams: Partial<Record<NutrientName, number | null>>,
    source: EstimateSource,
  ) => void;
  addDose: (enzyme: StoredEnzyme) => void;
}

const [OpenMealFormContext, useOpenMealForm] = createRequiredContext<{
  openMealForm: OpenMealForm | null;
  setOpenMealForm: (form: OpenMealForm | null) => void;
}>('OpenMealForm');
export { useOpenMealForm };

export function OpenMealFormProvider({ children }: PropsWithChildren): ReactNode {
  const [openMealForm, setOpenMealForm] = useState<OpenMealForm | null>(null);
  const value = useMemo(() => ({ openMealForm, setOpenMealForm }), [openMealForm]);
  return <OpenMealFormContext value={value}>{children}</OpenMealFormContext>;
}
