import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useExclusiveAction } from './useExclusiveAction';

/**
 * Returns a function that validates `form`, passes its output to `saveValues` and resolves to
 * whether it was saved. A call during another one resolves to false.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveValues: (values: Output) => Promise<boolean>,
): () => Promise<boolean> {
  const runExclusive = useExclusiveAction();

  async function submitForm(): Promise<boolean> {
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      isSaved = await saveValues(values);
    })();
    return isSaved;
  }

  return () => runExclusive(submitForm);
}
