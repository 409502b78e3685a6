// The export file, as docs/export-format.md describes it.
import { z } from 'zod';

import { businessProfileSchema } from '../businessProfile';
import { clientSchema } from '../client';
import { documentFieldsSchema } from '../document';
import { checkStoredDocument } from '../documentValidation';
import { BYTES_PER_MEGABYTE } from '../formatByteCount';
import { MAX_LOGO_BYTES } from '../limits';
import { detectLogoMimeType } from '../logo';
import { presetSchema } from '../preset';

export const EXPORT_FORMAT = 'saybill-export';
export const EXPORT_VERSION = 1;
export const MAX_IMPORT_BYTES = 100 * BYTES_PER_MEGABYTE;

/** What a UTF-8 decoder substitutes for bytes of another encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

const MAX_LOGO_BASE64_LENGTH = 4 * Math.ceil(MAX_LOGO_BYTES / 3);

/** These describe a record's sync state on one installation, so they mean nothing on another. */
const SYNC_FIELDS = { deleted: true, rev: true } as const;

/** A JSON tool can rewrite a timestamp with another offset, precision or separator. */
const instantSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString());

const RECORD_TIMESTAMPS = { createdAt: instantSchema, updatedAt: instantSchema };

/** The fields that every version has. */
export const exportHeaderSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.number().catch(0),
});

export const exportFileSchema = exportHeaderSchema.extend({
  version: z.literal(EXPORT_VERSION),
  exportedAt: instantSchema,
  profile: businessProfileSchema
    .omit({ id: true, rev: true, logoUri: true, logoRemoteKey: true })
    .extend({ updatedAt: instantSchema }),
  clients: z.array(clientSchema.omit(SYNC_FIELDS).extend(RECORD_TIMESTAMPS)),
  presets: z.array(presetSchema.omit(SYNC_FIELDS).extend(RECORD_TIMESTAMPS)),
  documents: z.array(
    documentFieldsSchema
      .omit(SYNC_FIELDS)
      .extend(RECORD_TIMESTAMPS)
      .superRefine(checkStoredDocument),
  ),
  logo: z
    .base64()
    .max(MAX_LOGO_BASE64_LENGTH)
    .refine((logoBase64) => detectLogoMimeType(logoBase64) !== null)
    .nullable(),
});
export type ExportFile = z.infer<typeof exportFileSchema>;

/** Escapes the replacement character, so that a literal one always indicates a decoding error. */
export function serializeExportFile(file: ExportFile): string {
  return JSON.stringify(file).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}
