import type { ReactElement } from 'react';

import { longTextSchema } from '@/domain/fieldSchemas';
import { COMMON_DUE_DAYS, formatNetTerms, setTermsDueDays } from '@/domain/paymentTerms';

import { FieldSheet } from './FieldSheet';
import type { SheetVisibilityProps } from './SheetSlot';

const SUGGESTIONS = COMMON_DUE_DAYS.map((dueDays) => ({
  label: dueDays === 0 ? 'On receipt' : formatNetTerms(dueDays),
  rewriteText: (terms: string): string => setTermsDueDays(terms, dueDays),
}));

interface TermsSheetProps extends SheetVisibilityProps {
  terms: string;
  onChange: (terms: string) => void;
  hint?: string;
}

export function TermsSheet({
  terms,
  hint = '“Net 14” gives the client 14 days to pay.',
  ...sheetProps
}: TermsSheetProps): ReactElement {
  return (
    <FieldSheet
      {...sheetProps}
      title="Payment terms"
      schema={longTextSchema}
      value={terms}
      initialText={terms}
      suggestions={SUGGESTIONS}
      fieldProps={{ label: 'Terms', hint, multiline: true, autoCapitalize: 'sentences' }}
    />
  );
}
