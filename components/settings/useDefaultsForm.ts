import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useRegion } from '@/context/RuntimeContext';
import {
  createDefaultsFormSchema,
  type DefaultsFormValues,
  type DocumentDefaults,
  formatDefaultsFormValues,
} from '@/domain/profileForms';
import { useProfile } from '@/hooks/useProfile';

export type DefaultsForm = UseFormReturn<DefaultsFormValues, unknown, DocumentDefaults>;

export function useDefaultsForm(): DefaultsForm {
  const { locale } = useRegion();
  return useForm({
    resolver: zodResolver(createDefaultsFormSchema(locale)),
    defaultValues: formatDefaultsFormValues(useProfile(), locale),
    mode: 'onTouched',
  });
}
