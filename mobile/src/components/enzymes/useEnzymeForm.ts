import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { EnzymeDetails } from '@/domain/enzyme';
import {
  createEnzymeFormValues,
  enzymeFormSchema,
  type EnzymeFormValues,
} from '@/domain/enzymeForm';

export type EnzymeForm = UseFormReturn<EnzymeFormValues, unknown, EnzymeDetails>;

export function useEnzymeForm(enzyme?: EnzymeDetails): EnzymeForm {
  return useForm({
    resolver: zodResolver(enzymeFormSchema),
    defaultValues: createEnzymeFormValues(enzyme),
  });
}
