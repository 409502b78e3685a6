import { type BusinessProfile, createBusinessSnapshot } from './businessProfile';
import { getCalendarDate } from './calendarDate';
import type { Document } from './document';
import { createBlankInput } from './documentInput';
import { formatDocumentNumber } from './documentNumber';
import { createLineInput } from './lineItem';
import { createRecordMetadata } from './record';
import { computeDocumentTotals, computeLineAmount } from './totals';

/** An invoice with the details of `profile`, for previewing branding. It is never saved. */
export function createExampleInvoice(profile: BusinessProfile, now: Date): Document {
  const line = createLineInput({
    kind: 'labor',
    description: 'Your next job',
    quantity: 2,
    unit: 'hr',
    rateMinor: 8_500,
  });
  const input = { ...createBlankInput('invoice', profile, getCalendarDate(now)), lines: [line] };

  return {
    ...input,
    ...computeDocumentTotals(input),
    ...createRecordMetadata(input.id, null, now),
    number: formatDocumentNumber(profile.invoicePrefix, profile.nextInvoiceSeq),
    status: 'draft',
    lines: [{ ...line, amountMinor: computeLineAmount(line) }],
    businessSnapshot: createBusinessSnapshot({ ...profile, name: profile.name || 'Your business' }),
    clientSnapshot: { name: 'Your client', email: '', phone: '', address: '' },
    convertedToId: null,
    countedAgainstQuota: false,
  };
}
