import { z } from 'zod';

import { businessSnapshotSchema } from './businessProfile';
import { clientSnapshotSchema } from './client';
import { DOCUMENT_STATUSES, DOCUMENT_TYPES } from './documentStatus';
import { checkDocumentContent, checkStoredDocument } from './documentValidation';
import {
  amountMinorSchema,
  calendarDateSchema,
  createLabelSchema,
  currencySchema,
  idSchema,
  jobTextSchema,
  longTextSchema,
  percentSchema,
  recordMetadataShape,
} from './fieldSchemas';
import { createLineListSchema, lineInputSchema, lineItemSchema } from './lineItem';
import { DISCOUNT_TYPES } from './totals';

export const documentNumberSchema = createLabelSchema('Enter a number');

const documentContentShape = {
  id: idSchema,
  type: z.enum(DOCUMENT_TYPES),
  clientId: idSchema.nullable(),
  currency: currencySchema,
  issueDate: calendarDateSchema,
  /** For an estimate, the last day on which it is valid. */
  dueDate: calendarDateSchema.nullable(),
  terms: longTextSchema,
  notes: longTextSchema,
  discountType: z.enum(DISCOUNT_TYPES),
  discountValue: z.number().min(0),
  taxRate: percentSchema,
  amountPaidMinor: amountMinorSchema,
  /** The raw transcript. It is never printed, synced or reported. */
  sourceText: jobTextSchema.nullable(),
  convertedFromId: idSchema.nullable(),
};

/** A document as the editor holds it. Saving derives the status, totals and snapshots. */
export const documentInputSchema = z
  .object({
    ...documentContentShape,
    /** Null asks for the next number at the first save, and keeps the current one after that. */
    number: documentNumberSchema.nullable(),
    /** A client that the job text named and that saving creates. Ignored when `clientId` is set. */
    newClientName: clientSnapshotSchema.shape.name.nullable(),
    /** Picking a client, even the same one, refreshes the snapshots of a document past draft. */
    isClientReselected: z.boolean(),
    lines: createLineListSchema(lineInputSchema),
  })
  .superRefine(checkDocumentContent);
export type DocumentInput = z.infer<typeof documentInputSchema>;

/** The stored fields without the cross-field checks, for deriving other schemas. */
export const documentFieldsSchema = z.object({
  ...documentContentShape,
  ...recordMetadataShape,
  number: documentNumberSchema,
  status: z.enum(DOCUMENT_STATUSES),
  clientSnapshot: clientSnapshotSchema.nullable(),
  businessSnapshot: businessSnapshotSchema,
  lines: createLineListSchema(lineItemSchema),
  subtotal: amountMinorSchema,
  discountTotal: amountMinorSchema,
  taxTotal: amountMinorSchema,
  total: amountMinorSchema,
  convertedToId: idSchema.nullable(),
  countedAgainstQuota: z.boolean(),
});

export const documentSchema = documentFieldsSchema.superRefine(checkStoredDocument);
export type Document = z.infer<typeof documentSchema>;
