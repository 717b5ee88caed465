import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { MatchSetup } from '@/lib/match/types';
import { setupSchema, type SetupValues } from '@/lib/setup/match-form';

export type SetupForm = UseFormReturn<SetupValues, unknown, MatchSetup>;

export function useSetupForm(defaultValues: SetupValues, etHalfMin: number): SetupForm {
  // Without 'all', the checks that span two fields wait until every other field is right.
  return useForm({ defaultValues, resolver: valibotResolver(setupSchema(etHalfMin)), criteriaMode: 'all' });
}

/** Sets several fields from one tap, and keeps the errors on show in step with them. */
export function fillIn(form: SetupForm, values: Partial<SetupValues>): void {
  for (const [key, value] of Object.entries(values)) {
    const name = key as keyof SetupValues;
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.getFieldState(name).invalid });
  }
}
