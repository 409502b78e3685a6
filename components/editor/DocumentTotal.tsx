import type { ReactElement } from 'react';

import { AmountSummary } from '@/components/forms/AmountSummary';
import { useEditorState } from '@/hooks/editor/EditorContext';

export function DocumentTotal(): ReactElement {
  const total = useEditorState((state) => state.totals.total);
  const currency = useEditorState((state) => state.input.currency);

  return <AmountSummary label="Total" amountMinor={total} currency={currency} />;
}
