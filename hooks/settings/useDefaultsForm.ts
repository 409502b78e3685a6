import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useRegion } from '@/context/RuntimeContext';
import { alignTermsWithDueDays, parseTermsDueDays } from '@/domain/paymentTerms';
import {
  createDefaultsFieldSchemas,
  createDefaultsFormSchema,
  type DefaultsFormValues,
  type DocumentDefaults,
  formatDefaultsFormValues,
} from '@/domain/profileForms';
import { useProfile } from '@/hooks/useProfile';

export type DefaultsForm = UseFormReturn<DefaultsFormValues, unknown, DocumentDefaults>;

const LINKED_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Makes an edit to the terms or the due days update the other. Returns the unsubscribe function. */
function linkTermsAndDueDays(form: DefaultsForm, locale: string): () => void {
  const dueDaysSchema = createDefaultsFieldSchemas(locale).defaultDueDays;

  function updateTerms({ defaultDueDays, defaultTerms }: DefaultsFormValues): void {
    const dueDays = dueDaysSchema.safeParse(defaultDueDays);
    if (!dueDays.success) return;
    const terms = alignTermsWithDueDays(defaultTerms, dueDays.data);
    form.setValue('defaultTerms', terms, LINKED_EDIT_OPTIONS);
  }

  function updateDueDays({ defaultTerms }: DefaultsFormValues): void {
    const dueDays = parseTermsDueDays(defaultTerms);
    if (dueDays !== null) form.setValue('defaultDueDays', String(dueDays), LINKED_EDIT_OPTIONS);
  }

  return form.subscribe({
    formState: { values: true },
    callback: ({ type, name, values }) => {
      // Only typing has this type, so `setValue` never rewrites the field that is being edited.
      if (type !== 'change') return;
      if (name === 'defaultDueDays') updateTerms(values);
      if (name === 'defaultTerms') updateDueDays(values);
    },
  });
}

export function useDefaultsForm(): DefaultsForm {
  const { locale } = useRegion();
  const form = useForm({
    resolver: zodResolver(createDefaultsFormSchema(locale)),
    defaultValues: formatDefaultsFormValues(useProfile(), locale),
    mode: 'onTouched',
  });
  useEffect(() => linkTermsAndDueDays(form, locale), [form, locale]);
  return form;
}
