import { getProfile } from '@/db/businessProfile';
import { isLiveClient, selectClients } from '@/db/clients';
import type { Database } from '@/db/database';
import {
  isLiveDocument,
  listDocumentsWithoutLines,
  selectDocuments,
} from '@/db/documents/documentRows';
import { listPresets } from '@/db/presets';
import { getCalendarDate } from '@/domain/calendarDate';
import { formatDocumentsCsv } from '@/domain/export/documentsCsv';
import { EXPORT_FORMAT, EXPORT_VERSION, serializeExportFile } from '@/domain/export/exportFile';
import type { RecordMetadata } from '@/domain/record';
import type { FileService } from '@/services/files/FileService';
import type { SharedFile } from '@/services/sharing/SharingService';

interface ExportContext {
  database: Database;
  files: Pick<FileService, 'readLogo' | 'writeCacheFile'>;
}

function omitSyncFields<Item extends RecordMetadata>(record: Item): Omit<Item, 'deleted' | 'rev'> {
  const { deleted, rev, ...content } = record;
  return content;
}

/** Writes the profile, the logo and every live record to the cache directory. */
export async function writeJsonExport(
  { database, files }: ExportContext,
  now: Date,
): Promise<SharedFile> {
  const records = await database.read(async (session) => ({
    profile: await getProfile(session),
    clients: await selectClients(session, isLiveClient),
    presets: await listPresets(session),
    documents: await selectDocuments(session, isLiveDocument),
  }));
  const { id, rev, logoUri, logoRemoteKey, ...profile } = records.profile;
  const text = serializeExportFile({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    profile,
    clients: records.clients.map(omitSyncFields),
    presets: records.presets.map(omitSyncFields),
    documents: records.documents.map(omitSyncFields),
    logo: logoUri === null ? null : await files.readLogo(logoUri),
  });
  return {
    uri: await files.writeCacheFile(`Saybill-export-${getCalendarDate(now)}.json`, text),
    mimeType: 'application/json',
    dialogTitle: 'Save your Saybill export',
  };
}

/** Writes a row for every live document to the cache directory. */
export async function writeCsvExport(
  { database, files }: ExportContext,
  locale: string,
  now: Date,
): Promise<SharedFile> {
  const documents = await database.read(listDocumentsWithoutLines);
  const text = formatDocumentsCsv(documents, locale);
  return {
    uri: await files.writeCacheFile(`Saybill-documents-${getCalendarDate(now)}.csv`, text),
    mimeType: 'text/csv',
    dialogTitle: 'Share your spreadsheet',
  };
}
