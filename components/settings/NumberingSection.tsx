import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DOCUMENT_TYPE_ICONS } from '@/components/documents/documentTypeOptions';
import { FormTextField } from '@/components/ui/FormTextField';
import { useRegion } from '@/context/RuntimeContext';
import { formatDocumentNumber, NUMBERING_FIELDS } from '@/domain/documentNumber';
import { DOCUMENT_TYPE_LABELS, type DocumentType } from '@/domain/documentStatus';
import { createDefaultsFieldSchemas } from '@/domain/profileForms';
import type { DefaultsForm } from '@/hooks/settings/useDefaultsForm';
import { useIsNumberInUse } from '@/hooks/useIsNumberInUse';

import { FormSection } from './FormSection';

interface NumberingSectionProps {
  form: DefaultsForm;
  type: DocumentType;
}

function useNumberExample({ form, type }: NumberingSectionProps): string {
  const { locale } = useRegion();
  const { control } = form;
  const fields = NUMBERING_FIELDS[type];
  const schemas = useMemo(() => createDefaultsFieldSchemas(locale), [locale]);
  const prefix = schemas[fields.prefix].safeParse(useWatch({ control, name: fields.prefix }));
  const sequence = schemas[fields.sequence].safeParse(useWatch({ control, name: fields.sequence }));
  const number =
    prefix.success && sequence.success ? formatDocumentNumber(prefix.data, sequence.data) : null;
  const isInUse = useIsNumberInUse(type, number);

  if (number === null) return 'A prefix, then a number that counts up';
  return isInUse ? `${number} is taken and will be skipped` : `Your next ${type} is ${number}`;
}

export function NumberingSection({ form, type }: NumberingSectionProps): ReactElement {
  const fields = NUMBERING_FIELDS[type];
  const example = useNumberExample({ form, type });

  return (
    <FormSection
      icon={DOCUMENT_TYPE_ICONS[type]}
      title={`${DOCUMENT_TYPE_LABELS[type]} numbers`}
      subtitle={example}
    >
      <View className="flex-row gap-3">
        <FormTextField
          control={form.control}
          name={fields.prefix}
          label="Prefix"
          accessibilityLabel={`${DOCUMENT_TYPE_LABELS[type]} prefix`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onNextKeyPress={() => form.setFocus(fields.sequence)}
          className="flex-1"
        />
        <FormTextField
          control={form.control}
          name={fields.sequence}
          label="Next number"
          accessibilityLabel={`Next ${type} number`}
          inputMode="numeric"
          selectTextOnFocus
          returnKeyType="done"
          className="flex-1"
        />
      </View>
    </FormSection>
  );
}
