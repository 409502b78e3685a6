import { z } from 'zod';

import {
  amountMinorSchema,
  createTextSchema,
  idSchema,
  jobTextSchema,
  quantitySchema,
  shortTextSchema,
} from './fieldSchemas';
import { MAX_DESCRIPTION_LENGTH, MAX_LINE_COUNT } from './limits';
import { createRecordId } from './record';
import { REVIEW_REASONS, type ReviewReason } from './reviewReason';

export const LINE_KINDS = ['labor', 'material', 'service', 'other'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const LINE_KIND_LABELS: Record<LineKind, string> = {
  labor: 'Labor',
  material: 'Material',
  service: 'Service',
  other: 'Other',
};

// prettier-ignore
export const LINE_UNITS = [
  'ea', 'hr', 'day', 'week', 'month', 'ft', 'sq ft', 'yd', 'cu yd', 'm', 'sq m', 'gal', 'L', 'lb',
  'kg', 'ton', 'mi', 'km',
] as const;
export type LineUnit = (typeof LINE_UNITS)[number];

/** What a line bills. Presets store exactly these fields. */
export const lineContentSchema = z.object({
  kind: z.enum(LINE_KINDS),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  quantity: quantitySchema,
  unit: shortTextSchema,
  rateMinor: amountMinorSchema,
  taxable: z.boolean(),
});
export type LineContent = z.infer<typeof lineContentSchema>;

/** A price that the user has billed before or keeps in a preset. */
export type SavedLineItem = Omit<LineContent, 'quantity'>;

/** A line as the editor holds it. Its position is its index in the document's `lines`. */
export const lineInputSchema = lineContentSchema.extend({
  id: idSchema,
  needsReview: z.boolean(),
  reviewReason: z.enum(Object.keys(REVIEW_REASONS) as ReviewReason[]).nullable(),
  sourceText: jobTextSchema.nullable(),
});
export type LineInput = z.infer<typeof lineInputSchema>;

export const lineItemSchema = lineInputSchema.extend({ amountMinor: amountMinorSchema });
export type LineItem = z.infer<typeof lineItemSchema>;

export const TOO_MANY_LINES_MESSAGE = `Keep this to ${MAX_LINE_COUNT} lines or fewer`;

export function createLineListSchema<Line extends z.ZodType>(lineSchema: Line): z.ZodArray<Line> {
  return z.array(lineSchema).max(MAX_LINE_COUNT, TOO_MANY_LINES_MESSAGE);
}

/** Returns a line with a new id: blank, or a copy of a parsed, preset or saved line. */
export function createLineInput(source: Partial<LineInput> = {}): LineInput {
  return {
    id: createRecordId(),
    kind: source.kind ?? 'service',
    description: source.description ?? '',
    quantity: source.quantity ?? 1,
    unit: source.unit ?? 'ea',
    rateMinor: source.rateMinor ?? 0,
    taxable: source.taxable ?? true,
    needsReview: source.needsReview ?? false,
    reviewReason: source.reviewReason ?? null,
    sourceText: source.sourceText ?? null,
  };
}
