import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Document } from '@/domain/document';
import { isReadOnly } from '@/domain/documentStatus';
import { createLabelSchema } from '@/domain/fieldSchemas';
import { useAddBusinessName } from '@/hooks/preview/useAddBusinessName';
import { useProfile } from '@/hooks/useProfile';

const formSchema = z.object({ name: createLabelSchema('Enter your business name, or your own') });

/** Opens by itself for a document that would print without a business name. */
export function BusinessNameSheet({ document }: { document: Document }): ReactElement {
  const [isDismissed, setIsDismissed] = useState(false);
  const { mutate: addBusinessName, isPending } = useAddBusinessName(document.id);
  const profile = useProfile();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: profile.name },
  });
  const handleSubmit = form.handleSubmit(({ name }) => addBusinessName(name));
  const handleClose = (): void => setIsDismissed(true);

  return (
    <Sheet
      visible={document.businessSnapshot.name === '' && !isReadOnly(document) && !isDismissed}
      onClose={handleClose}
      title="Who is this from?"
      footer={
        <>
          <Button label="Continue" loading={isPending} onPress={handleSubmit} />
          <Button label="Not now" variant="ghost" onPress={handleClose} />
        </>
      }
    >
      <Text tone="muted">
        This name goes at the top of your invoices and estimates. Add your address and payment
        details any time in Settings.
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label="Business name"
        autoCapitalize="words"
        autoComplete="organization"
        returnKeyType="done"
        onSubmitEditing={() => handleSubmit()}
      />
    </Sheet>
  );
}
