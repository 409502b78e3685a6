import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

interface LiveFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: DefaultValues<Values>;
  /** False while the form closes, when a late keyboard event must not undo a discard or a delete. */
  enabled: boolean;
  onValidChange: (output: Output) => void;
}

interface LiveForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Whether the user typed something that could not be reported. */
  hasInvalidText: () => boolean;
}

/** A form that reports each valid edit as it is typed. Invalid text stays in the form. */
export function useLiveForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  enabled,
  onValidChange,
}: LiveFormOptions<Values, Output>): LiveForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });

  function isValid(): boolean {
    return schema.safeParse(form.getValues()).success;
  }

  function hasInvalidText(): boolean {
    return !isValid() && !isEqual(form.getValues(), form.formState.defaultValues);
  }

  const showInitialErrors = useEffectEvent(() => {
    if (!isValid()) void form.trigger();
  });

  const reportValues = useEffectEvent((values: Values) => {
    const result = schema.safeParse(values);
    if (enabled && result.success) onValidChange(result.data);
  });

  useEffect(() => {
    showInitialErrors();
    let previousValues = form.getValues();
    return form.subscribe({
      formState: { values: true },
      // The subscription also fires for events that change no value.
      callback: ({ values }) => {
        if (!isEqual(values, previousValues)) reportValues(values);
        previousValues = { ...values };
      },
    });
  }, [form]);

  return { form, hasInvalidText };
}
