import noop from 'lodash/noop';

import { getProfile } from '@/db/businessProfile';
import type { Database } from '@/db/database';
import { importRecords } from '@/db/privacy/importRecords';
import { type ExportFile, MAX_IMPORT_BYTES } from '@/domain/export/exportFile';
import type { ImportResult } from '@/domain/export/importResult';
import { parseExportFile } from '@/domain/export/parseExportFile';
import { createLogoFileName } from '@/domain/logo';
import type { FileService, PickedFile } from '@/services/files/FileService';

interface ImportContext {
  database: Database;
  files: Pick<FileService, 'writeLogo' | 'deleteLogo'>;
}

/** The logo goes to a new file, so the transaction alone decides which logo the profile has. */
async function storeExportFile(
  { database, files }: ImportContext,
  file: ExportFile,
  now: Date,
): Promise<ImportResult> {
  const logo = file.logo === null ? null : { fileName: createLogoFileName(), base64: file.logo };
  const logoUri = logo?.fileName ?? null;
  let unusedLogoUri = logoUri;
  try {
    if (logo) await files.writeLogo(logo.fileName, logo.base64);
    const previousProfile = await database.read(getProfile);
    const counts = await database.write((session) =>
      importRecords(session, { file, logoUri }, now),
    );
    if (!counts) return { rejection: { cause: 'hasRecords' } };
    unusedLogoUri = previousProfile.logoUri;
    return { counts };
  } catch {
    return { rejection: { cause: 'writeFailed' } };
  } finally {
    // Nothing refers to this file, so a failure to delete it does not change the result.
    if (unusedLogoUri !== null) await files.deleteLogo(unusedLogoUri).catch(noop);
  }
}

/** Imports all of `pickedFile` into an app that has no records, or changes nothing. */
export async function importPickedFile(
  context: ImportContext,
  pickedFile: PickedFile,
  now: Date,
): Promise<ImportResult> {
  const { byteCount } = pickedFile;
  if (byteCount > MAX_IMPORT_BYTES) return { rejection: { cause: 'tooLarge', byteCount } };

  const text = await pickedFile.readText().catch(() => null);
  if (text === null) return { rejection: { cause: 'unreadable' } };

  const parseResult = parseExportFile(text);
  return 'file' in parseResult ? storeExportFile(context, parseResult.file, now) : parseResult;
}
