// The fields of each record that leave the phone. Parsing strips every other field.
import { z } from 'zod';

import { businessProfileSchema } from '@/domain/businessProfile';
import { clientSchema } from '@/domain/client';
import { documentFieldsSchema } from '@/domain/document';
import { checkStoredDocument } from '@/domain/documentValidation';
import { timestampSchema } from '@/domain/fieldSchemas';
import { createLineListSchema, lineContentSchema, lineItemSchema } from '@/domain/lineItem';
import { presetSchema } from '@/domain/preset';

/** A `SyncRecord` carries these beside its payload. */
const ENVELOPE_FIELDS = { id: true, rev: true, deleted: true } as const;

/** Checks the count first, so an oversized list produces one issue and not one for each line. */
function createBoundedLinesSchema<Line>(lineSchema: z.ZodType<Line>): z.ZodType<Line[]> {
  return createLineListSchema(z.unknown()).pipe(z.array(lineSchema));
}

export const profilePayloadSchema = businessProfileSchema.omit({
  id: true,
  rev: true,
  logoUri: true,
});

export const clientPayloadSchema = clientSchema.omit(ENVELOPE_FIELDS);

export const presetPayloadSchema = presetSchema
  .omit(ENVELOPE_FIELDS)
  .extend({ lines: createBoundedLinesSchema(lineContentSchema) });

export const documentPayloadSchema = documentFieldsSchema
  .omit({ ...ENVELOPE_FIELDS, sourceText: true })
  .extend({ lines: createBoundedLinesSchema(lineItemSchema.omit({ sourceText: true })) })
  .superRefine(checkStoredDocument);

/** The time of deletion decides a conflict with an edit. */
export const tombstonePayloadSchema = z.object({ updatedAt: timestampSchema });
